import { act } from '@testing-library/react-native';
import { SESSIONS } from '@/dev/fixtures/core';
import { renderScreen } from '../support/renderApp';

export const SESSION_ID = SESSIONS.live.id;

export function renderSession(fixtures = {}, screenName = 'SessionDetail') {
  return renderScreen(screenName, { params: { sessionId: SESSION_ID }, fixtures });
}

export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** A fixture that answers with each result in turn, and then repeats the last. */
export function createSequence(...results) {
  return () => (results.length > 1 ? results.shift() : results[0]);
}
