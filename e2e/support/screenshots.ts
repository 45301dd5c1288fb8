import type { Page } from '@playwright/test';
import { signInAs } from './api';
import { expect, openScreen, test } from './app';

const ANIMATION_SETTLE_MS = 600;

/** The demo seed as one of its logins sees it: marcus, andre, jose (remote), theo (staff) or sam. */
async function loadDemo(login: string) {
  const user = await signInAs(`demo-${login}`);
  const { items: events } = await user.call('GET', '/events');
  const event = events.find(({ name }) => name.includes('Grand Conclave'));
  /** Lists one of the event's collections, such as `sessions`. */
  const list = async (collection: string) =>
    (await user.call('GET', `/events/${event.id}/${collection}`)).items;
  return { user, event, list };
}

type Demo = Awaited<ReturnType<typeof loadDemo>>;

interface ScreenDefinition {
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

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const profileName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${profileName}/${name}.png` });
}

/** Declares one test per screen, which writes screenshots/<profile>/<name>.png. */
export function defineScreenshots(definitions: ScreenDefinition[]) {
  for (const { name, login = 'marcus', screen, tab, getParams, interact } of definitions) {
    test(name, async ({ openApp }) => {
      const demo = login === null ? undefined : await loadDemo(login);
      const page = await openApp(demo?.user);
      const params = { eventId: demo?.event?.id, ...(await getParams?.(demo)) };
      if (tab) await openScreen(page, 'EventTabs', { ...params, screen: tab });
      if (screen) await openScreen(page, screen, params);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await interact?.(page, demo);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await saveScreenshot(page, name);
    });
  }
}
