import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { mediaCleanupJob } from '../src/modules/media/cleanup.ts';
import { DAY_MS } from '../src/utils/time.ts';
import {
  createTestEvent,
  createTestImage,
  createTestMember,
  createTestUser,
  uploadTestImage,
} from './support/factories.ts';
import { clock, context } from './support/testServer.ts';

const event = await createTestEvent();

function uploadFile(user, content, purpose = 'profile_photo') {
  return user.api.post('/media').field('purpose', purpose).attach('file', content, 'photo.jpg');
}

function attachPhoto(user, photoUrl) {
  return user.api.put('/me').send({ displayName: 'Marcus', chapter: 'Gamma', photoUrl });
}

async function createMemberWithPhoto() {
  const member = await createTestMember(event);
  const photoUrl = await uploadTestImage(member, 'profile_photo');
  await attachPhoto(member, photoUrl).expect(200);
  return { member, photoUrl };
}

describe('an uploaded image', () => {
  it('loses its EXIF data', async () => {
    const user = await createTestUser();
    const photo = createTestImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });
    const { body } = await uploadFile(user, await photo.jpeg().toBuffer());

    const download = await user.api.get(body.url);
    expect((await sharp(download.body).metadata()).exif).toBeUndefined();
  });

  it('has a thumbnail', async () => {
    const user = await createTestUser();
    const photo = createTestImage({ width: 1280, height: 640 });
    const { body } = await uploadFile(user, await photo.jpeg().toBuffer());

    const download = await user.api.get(`${body.url}?variant=thumbnail`);
    expect(await sharp(download.body).metadata()).toMatchObject({ width: 320, height: 160 });
  });
});

describe('an upload is refused when it is', () => {
  it.each([
    ['an SVG named .jpg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415],
    ['a truncated JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 415],
    ['over 15 MB', Buffer.alloc(15 * 1024 * 1024 + 1), 413],
  ])('%s', async (_description, content, expectedStatus) => {
    expect((await uploadFile(await createTestUser(), content)).status).toBe(expectedStatus);
  });

  it('over 50 megapixels', async () => {
    const content = await createTestImage({ width: 8000, height: 6300 }).jpeg().toBuffer();

    expect((await uploadFile(await createTestUser(), content)).status).toBe(413);
  });

  it("an attendee's banner", async () => {
    const content = await createTestImage().png().toBuffer();

    expect((await uploadFile(await createTestUser(), content, 'event_banner')).status).toBe(403);
  });
});

describe('a profile photo', () => {
  it('is hidden from other members until it is attached', async () => {
    const photoUrl = await uploadTestImage(await createTestMember(event), 'profile_photo');

    expect((await (await createTestMember(event)).api.get(photoUrl)).status).toBe(404);
  });

  it('is readable by members of a shared event once attached', async () => {
    const { photoUrl } = await createMemberWithPhoto();

    expect((await (await createTestMember(event)).api.get(photoUrl)).status).toBe(200);
  });

  it('stays hidden from users who share no event', async () => {
    const { photoUrl } = await createMemberWithPhoto();

    expect((await (await createTestUser()).api.get(photoUrl)).status).toBe(404);
  });

  it("cannot be another user's upload", async () => {
    const { photoUrl } = await createMemberWithPhoto();

    expect((await attachPhoto(await createTestUser(), photoUrl)).body.code).toBe(
      'invalid_reference',
    );
  });
});

it('deletes only unattached uploads after a day', async () => {
  const { member, photoUrl } = await createMemberWithPhoto();
  const unattachedUrl = await uploadTestImage(member, 'profile_photo');
  clock.advanceBy(DAY_MS + 1);
  await mediaCleanupJob.run(context);

  expect((await member.api.get(photoUrl)).status).toBe(200);
  expect((await member.api.get(unattachedUrl)).status).toBe(404);
});
