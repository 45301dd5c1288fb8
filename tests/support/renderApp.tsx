import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { createApp } from '@/App';
import { DEFAULT_FIXTURES } from '@/dev/fixtures';
import { EVENT } from '@/dev/fixtures/core';
import { FIXED_ACCESS_TOKEN } from '@/dev/standIns/fixedSignInGateway';
import { createInMemoryApi } from '@/dev/standIns/inMemoryApi';
import { navigationRef } from '@/navigators/stack';
import { resolveConfirmation } from '@/store/confirmation';
import { restoreCredentials, saveCredentials } from '@/store/credentials';
import { createFakeAdapters } from './fakeAdapters';

/** Renders the whole app on the stand-ins. `adapters` and `fixtures` override the defaults. */
export async function renderApp(options = {}) {
  const { fixtures, isSignedIn = true, isOnline = true, timeZone = 'America/Chicago' } = options;
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
  const api = createInMemoryApi({ ...DEFAULT_FIXTURES, ...fixtures });
  const adapters = {
    ...createFakeAdapters({ isOnline }),
    httpAdapter: api.httpAdapter,
    ...options.adapters,
  };
  const App = createApp(adapters);

  resolveConfirmation(false);
  await restoreCredentials();
  if (isSignedIn) await saveCredentials(FIXED_ACCESS_TOKEN);
  render(<App />);
  await act(async () => undefined);

  return {
    api,
    adapters,
    emitMessage: (name, payload) => act(async () => adapters.socket.emitMessage(name, payload)),
    setOnline: (value) => act(async () => adapters.networkMonitor.setOnline(value)),
  };
}

/** Renders the app and opens one stack screen of the fixture event. */
export async function renderScreen(name, { params, ...options } = {}) {
  const app = await renderApp(options);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(name, { eventId: EVENT.id, ...params }));
  return app;
}

/** Renders the app and opens one tab of the fixture event. */
export function renderTab(name, options = {}) {
  return renderScreen('EventTabs', { ...options, params: { screen: name } });
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Presses the dialog's button, which may repeat the label of the button that opened it. */
export async function confirmDialog(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
