import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';

export const MINUTE_MS = 60_000;

export const getApiPort = () => test.info().config.metadata.apiPort;

export function getTimeFromNow(minuteCount: number) {
  return new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();
}

/** Calls the real API, and returns the JSON body. Throws unless the status is 2xx. */
export async function callApi(method: string, path: string, body?: unknown, accessToken?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`http://127.0.0.1:${getApiPort()}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

/** Returns the user's profile with `accessToken` and `call`, which calls the API as him. */
export async function signInAs(subject: string, role?: string) {
  const { token: accessToken } = await callApi('POST', '/dev/token', { subject, role });
  const call = (method: string, path: string, body?: unknown) =>
    callApi(method, path, body, accessToken);
  return { ...(await call('GET', '/me')), subject, accessToken, call };
}

export async function createUser({ role = undefined, ...profile } = {}) {
  const user = await signInAs(randomUUID(), role);
  const fields = { displayName: 'Marcus Reed', chapter: 'Gamma Delta', ...profile };
  return { ...user, ...(await user.call('PUT', '/me', fields)) };
}

export function createStaff() {
  return createUser({ role: 'staff', displayName: 'Theo Lindqvist' });
}

/** A hybrid event in Chicago that is in progress. */
export function createEvent(staff, fields = {}) {
  return staff.call('POST', '/events', {
    name: 'Spring Conclave',
    mode: 'hybrid',
    timeZone: 'America/Chicago',
    startsAt: getTimeFromNow(-24 * 60),
    endsAt: getTimeFromNow(48 * 60),
    ...fields,
  });
}

export async function createMember(event, { attendanceMode = 'in_person', ...profile } = {}) {
  const user = await createUser(profile);
  const registration = await user.call('POST', '/registrations', {
    code: event.code,
    attendanceMode,
  });
  return { ...user, registration };
}

/** A one-hour session that starts in an hour unless stated. */
export function createSession(staff, event, fields = {}) {
  const startsAt = fields.startsAt ?? getTimeFromNow(60);
  const endsAt = new Date(Date.parse(startsAt) + 60 * MINUTE_MS).toISOString();
  return staff.call('POST', `/events/${event.id}/sessions`, {
    title: 'Keynote',
    startsAt,
    endsAt,
    ...fields,
  });
}

/** The `test` of support/app.ts resets the offset after every test. */
export function setServerClockOffset(offsetSeconds: number) {
  return callApi('POST', '/dev/clock', { offsetSeconds });
}
