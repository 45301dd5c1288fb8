import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 600;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const PROFILES = {
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 } },
} as const;

/** Switches the open page to each profile and writes screenshots/<state>/<profile>/<name>.png. */
export async function saveScreenshots(
  page: Page,
  name: string,
  state: string,
  profileNames: (keyof typeof PROFILES)[] = ['light', 'dark'],
) {
  for (const profileName of profileNames) {
    const { colorScheme, viewport } = PROFILES[profileName];
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${state}/${profileName}/${name}.png` });
  }
}
