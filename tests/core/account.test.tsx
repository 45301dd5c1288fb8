import { screen, waitFor } from '@testing-library/react-native';
import { PROFILE } from '@/dev/fixtures/core';
import { createProblem, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/dev/standIns/inMemoryApi';
import {
  confirmDialog,
  fillField,
  pressControl,
  renderApp,
  renderScreen,
} from '../support/renderApp';

const NEW_PROFILE = {
  ...PROFILE,
  chapter: '',
  position: '',
  interests: [],
  isProfileComplete: false,
};
const saveProfile = ({ body }) => ({ ...PROFILE, ...body });

describe('signing in', () => {
  it('opens Profile Setup for a new member', async () => {
    await renderApp({ isSignedIn: false, fixtures: { getProfile: NEW_PROFILE } });
    await pressControl('Sign in');

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  it('says so when the provider flow fails', async () => {
    const signInGateway = {
      startSignIn: () => Promise.reject(new Error('denied')),
      completeSignIn: async () => undefined,
    };
    await renderApp({ isSignedIn: false, adapters: { signInGateway } });
    await pressControl('Sign in');

    expect(await screen.findByText(/Sign-in didn't finish/)).toBeOnTheScreen();
  });

  it('is required again after a 401', async () => {
    await renderApp({ fixtures: { listEvents: createProblem(401, 'unauthenticated') } });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it.each([
    ['a network error', NETWORK_FAILURE, /can't reach Conclave/],
    ['a timeout', TIMEOUT_FAILURE, /took too long/],
    ['a 503', createProblem(503, 'service_unavailable'), /briefly unavailable/],
  ])('is not required again after %s', async (_description, listEvents, expectedMessage) => {
    await renderApp({ fixtures: { listEvents } });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the profile form', () => {
  it('requires a chapter', async () => {
    await renderApp({ fixtures: { getProfile: NEW_PROFILE } });
    await pressControl('Save profile');

    expect(await screen.findByText('Enter your chapter.')).toBeOnTheScreen();
  });

  it('leads to the empty Event List after setup', async () => {
    await renderApp({
      fixtures: { getProfile: NEW_PROFILE, updateProfile: saveProfile, listEvents: { items: [] } },
    });
    await fillField('Chapter', 'Epsilon');
    await pressControl('Save profile');

    expect(await screen.findByText('No events yet – enter an event code.')).toBeOnTheScreen();
  });

  it('fills in a suggested chapter', async () => {
    await renderApp({ fixtures: { getProfile: NEW_PROFILE } });
    await fillField('Chapter', 'gam');
    await pressControl('Gamma Delta');

    expect(screen.getByLabelText('Chapter')).toHaveDisplayValue('Gamma Delta');
  });

  it('saves an interest that was typed but not added', async () => {
    const { api } = await renderScreen('ProfileEdit', { fixtures: { updateProfile: saveProfile } });
    await fillField('Add an interest', 'Law, golf');
    await pressControl('Save profile');

    expect(api.getRequests('updateProfile')[0].body.interests).toEqual([
      'Mentoring',
      'Golf',
      'Law',
    ]);
  });

  it('returns to the Event List after an edit', async () => {
    await renderScreen('Account', { fixtures: { updateProfile: saveProfile } });
    await pressControl('Edit profile');
    await pressControl('Save profile');

    expect(await screen.findByRole('button', { name: 'Join with event code' })).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    await renderScreen('ProfileEdit', { fixtures: { updateProfile: NETWORK_FAILURE } });
    await fillField('Position', 'Historian');
    await pressControl('Save profile');

    expect(await screen.findByText(/can't reach Conclave/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Position')).toHaveDisplayValue('Historian');
  });

  it('saves the photo after a failed upload is retried', async () => {
    const { api } = await renderScreen('ProfileEdit', {
      fixtures: { uploadMedia: TIMEOUT_FAILURE, updateProfile: saveProfile },
    });
    await pressControl('Choose photo');
    await screen.findByText('Upload failed');
    api.fixtures.uploadMedia = { url: '/media/photo', mimeType: 'image/webp', sizeBytes: 1 };
    await pressControl('Retry upload');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressControl('Save profile');

    expect(api.getRequests('updateProfile')[0].body.photoUrl).toBe('/media/photo');
  });

  it('asks before discarding changes', async () => {
    await renderScreen('ProfileEdit');
    await fillField('Position', 'Historian');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(fixtures = {}) {
    const app = await renderScreen('ProfileEdit', { fixtures });
    await pressControl('Delete my account');
    await screen.findByText(/stay as “Deleted member”/);
    await confirmDialog('Delete my account');
    return app;
  }

  it('returns to Sign-in', async () => {
    const { api } = await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(api.getRequests('deleteAccount')).toHaveLength(1);
  });

  it('stays signed in and says so when the request fails', async () => {
    await confirmDeletion({ deleteAccount: NETWORK_FAILURE });

    expect(await screen.findByText(/can't reach Conclave/)).toBeOnTheScreen();
  });
});

it('revokes the token when the member signs out', async () => {
  const { api } = await renderScreen('Settings');
  await pressControl('Sign out');
  await confirmDialog('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests('revokeAccessToken')).toHaveLength(1));
});
