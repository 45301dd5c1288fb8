import { describe, expect, it } from 'vitest';
import { grantStaffRole } from '../src/modules/users/grantStaff.ts';
import { createTestUser } from './support/factories.ts';
import { database } from './support/testServer.ts';

async function saveProfile(fields) {
  const user = await createTestUser({ isProfileComplete: false });
  return user.api.put('/me').send({ displayName: 'Marcus Reed', chapter: 'Gamma', ...fields });
}

describe('PUT /me', () => {
  it('completes the profile once it has a name and a chapter', async () => {
    expect((await saveProfile({})).body).toMatchObject({
      chapter: 'Gamma',
      isProfileComplete: true,
    });
  });

  it('cannot change the role', async () => {
    expect((await saveProfile({ role: 'staff' })).body.role).toBe('attendee');
  });

  it('counts length in code points', async () => {
    expect((await saveProfile({ displayName: '🎓'.repeat(80) })).status).toBe(200);
  });

  it('merges interests that differ only in case', async () => {
    const { body } = await saveProfile({ interests: ['Golf', 'golf', 'Law'] });

    expect(body.interests).toEqual(['Golf', 'Law']);
  });

  it.each([
    ['chapter', { chapter: '   ' }],
    ['displayName', { displayName: 'Marcus\0' }],
    ['interests', { interests: [...'abcdefghijk'] }],
    ['socialLinks', { socialLinks: Array(6).fill({ type: 'x', url: 'marcus' }) }],
    ['socialLinks.0.url', { socialLinks: [{ type: 'website', url: 'javascript:alert(1)' }] }],
    ['socialLinks.0.url', { socialLinks: [{ type: 'website', url: 'not a link' }] }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
  ])('names %s when it is invalid', async (expectedPath, fields) => {
    const { body } = await saveProfile(fields);

    expect(body).toMatchObject({ status: 400, fieldErrors: [{ path: expectedPath }] });
  });

  it.each([
    ['instagram', '@marcus.reed', 'https://www.instagram.com/marcus.reed'],
    ['linkedin', 'linkedin.com/in/marcus', 'https://linkedin.com/in/marcus'],
    ['website', 'example.org', 'https://example.org'],
    ['website', 'http://example.org/me', 'https://example.org/me'],
  ])('normalizes the %s link %s', async (type, url, expectedUrl) => {
    const { body } = await saveProfile({ socialLinks: [{ type, url }] });

    expect(body.socialLinks).toEqual([{ type, url: expectedUrl }]);
  });
});

it('suggests chapters that members have entered', async () => {
  const user = await createTestUser({ chapter: 'Zeta Rho' });

  expect((await user.api.get('/chapters')).body.items).toContain('Zeta Rho');
});

describe('grantStaffRole', () => {
  it('promotes a user by email, for the token he already holds', async () => {
    const user = await createTestUser({ email: 'theo@example.org' });
    await grantStaffRole(database, 'Theo@Example.org');

    expect((await user.api.get('/me')).body.role).toBe('staff');
  });

  it('promotes a user by subject', async () => {
    const user = await createTestUser();
    await grantStaffRole(database, user.authSubject);

    expect((await user.api.get('/me')).body.role).toBe('staff');
  });

  it('refuses an email that two users share', async () => {
    await createTestUser({ email: 'shared@example.org' });
    await createTestUser({ email: 'shared@example.org' });

    await expect(grantStaffRole(database, 'shared@example.org')).rejects.toThrow('Several users');
  });

  it('refuses an unknown user', async () => {
    await expect(grantStaffRole(database, 'unknown@example.org')).rejects.toThrow('sign in once');
  });
});
