import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { EVENT, SESSIONS } from '@/dev/fixtures/core';
import { FakeLocalNotifier } from '@/dev/standIns/fakeLocalNotifier';
import { NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import { advanceTime, createAgenda } from '../content/support';
import { renderApp } from '../support/renderApp';

function createPermittedNotifier() {
  return Object.assign(new FakeLocalNotifier(), { permission: 'granted' });
}

it('keeps the scheduled reminders of an event whose schedule did not load', async () => {
  const localNotifier = createPermittedNotifier();
  await localNotifier.schedule({ id: 'reminder', target: { eventId: EVENT.id } }, Infinity);

  await renderApp({ adapters: { localNotifier }, fixtures: { listSessions: NETWORK_FAILURE } });
  await advanceTime(2000);
  await advanceTime(2000);

  expect([...localNotifier.scheduled.keys()]).toEqual(['reminder']);
});

it('schedules a reminder anew on return to the foreground', async () => {
  const localNotifier = createPermittedNotifier();
  const fixtures = { listAgendaItems: createAgenda(SESSIONS.upcoming) };
  await renderApp({ adapters: { localNotifier }, fixtures });
  await waitFor(() => expect(localNotifier.scheduled.size).toBe(1));
  jest.spyOn(localNotifier, 'schedule');

  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  expect(localNotifier.schedule).toHaveBeenCalledTimes(1);
});
