import type { Page } from '@playwright/test';
import { createUser, signInAs } from '../../support/api';
import { expect, openScreen } from '../../support/app';

/** A login with no events, whose notifications cannot reach the tests that run in parallel. */
export const NEW_MEMBER = 'new-member';

/** The demo seed as one of its logins sees it: marcus, andre, jose (remote), theo (staff) or sam. */
export async function loadDemo(login = 'marcus') {
  const user = await (login === NEW_MEMBER ? createUser() : signInAs(`demo-${login}`));
  const { items: events } = await user.call('GET', '/events');
  const event = events.find(({ name }) => name.includes('Grand Conclave'));
  /** Lists one of the event's collections, such as `sessions`. */
  const list = async (collection: string) =>
    (await user.call('GET', `/events/${event.id}/${collection}`)).items;
  return { user, event, list };
}

type Demo = Awaited<ReturnType<typeof loadDemo>>;

export interface ScreenDefinition {
  /** The file name. */
  name: string;
  /** Null stays signed out. */
  login?: string | null;
  /** A stack screen to open, with the demo convention's `eventId`. */
  screen?: string;
  /** An event tab to open. */
  tab?: string;
  getParams?(demo: Demo): Promise<object> | object;
  /** Taps or types to reach the state to capture. */
  interact?(page: Page, demo: Demo): Promise<unknown>;
}

/** Opens the app at the definition's screen, and does not wait for the screen's data. */
export async function openDefinition(
  openApp,
  { login, screen, tab, getParams }: ScreenDefinition,
  preparePage?: (page: Page) => Promise<unknown>,
) {
  const demo = login === null ? undefined : await loadDemo(login);
  const page: Page = await openApp(demo?.user, { preparePage });
  const params = { eventId: demo?.event?.id, ...(await getParams?.(demo)) };
  if (tab) await openScreen(page, 'EventTabs', { ...params, screen: tab });
  if (screen) await openScreen(page, screen, params);
  await expect(page.getByRole('heading').first()).toBeVisible();
  return { page, demo };
}

/** Waits for the skeletons to go, and then for the images that replace them. */
export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const mediaRequests = (await page.requests()).filter((request) =>
    request.url().includes('/media/'),
  );
  await Promise.all(mediaRequests.map((request) => request.response()));
}
