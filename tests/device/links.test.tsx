import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { PROFILE } from '@/dev/fixtures/core';
import { clearCredentials } from '@/store/credentials';
import { pressControl, renderApp } from '../support/renderApp';

const JOIN_URL = 'conclave://join/K7MQ2X';

const mockUrlListeners = new Set();

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(),
  addEventListener(_type, listener) {
    mockUrlListeners.add(listener);
    return { remove: () => mockUrlListeners.delete(listener) };
  },
}));

function receiveUrl(url) {
  return act(async () => mockUrlListeners.forEach((listener) => listener({ url })));
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

it('opens the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(JOIN_URL);
  await renderApp();

  expect(await screen.findByDisplayValue('K7MQ2X')).toBeOnTheScreen();
});

it('opens a link that arrives while signed in', async () => {
  await renderApp();
  await screen.findByText('My events');

  await receiveUrl(JOIN_URL);

  expect(await screen.findByDisplayValue('K7MQ2X')).toBeOnTheScreen();
});

it("keeps a link through sign-in and the provider's callback", async () => {
  await renderApp({ isSignedIn: false });
  await receiveUrl(JOIN_URL);
  await receiveUrl('conclave://auth?code=single-use');

  await pressControl('Sign in');

  expect(await screen.findByDisplayValue('K7MQ2X')).toBeOnTheScreen();
});

it('keeps a link through Profile Setup', async () => {
  Linking.getInitialURL.mockResolvedValue(JOIN_URL);
  const fixtures = { getProfile: { ...PROFILE, isProfileComplete: false }, updateProfile: PROFILE };
  await renderApp({ fixtures });

  await pressControl('Save profile');

  expect(await screen.findByDisplayValue('K7MQ2X')).toBeOnTheScreen();
});

it('does not open the launch link again after the next sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue(JOIN_URL);
  await renderApp();
  await screen.findByDisplayValue('K7MQ2X');
  await act(clearCredentials);

  await pressControl('Sign in');

  expect(await screen.findByText('My events')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('K7MQ2X')).toBeNull();
});
