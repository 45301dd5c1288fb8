import { test as baseTest, expect, type Page } from '@playwright/test';
import { getApiPort, setServerClockOffset } from './api';

interface OpenAppOptions {
  /** Playwright context options, such as `timezoneId`. */
  contextOptions?: object;
  /** Runs before the app loads, to install a clock or routes. */
  preparePage?(page: Page): Promise<unknown>;
}

/** Stores the API port and the token once, so that a later sign-out survives a reload. */
function initializeStorage({ apiPort, accessToken }) {
  if (!location.hostname.includes('localhost') || localStorage.getItem('dev.apiPort')) return;
  localStorage.setItem('dev.apiPort', apiPort);
  if (!accessToken) return;
  localStorage.setItem('conclave.isInstalled', 'true');
  localStorage.setItem('conclave.accessToken', accessToken);
}

export const test = baseTest.extend<{
  /** Opens the app on a device of its own, signed in as `user` if there is one. */
  openApp(user?: { accessToken: string }, options?: OpenAppOptions): Promise<Page>;
}>({
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (user, { contextOptions, preparePage } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(initializeStorage, {
        apiPort: getApiPort(),
        accessToken: user?.accessToken,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await preparePage?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await setServerClockOffset(0);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Opens a stack screen without tapping through to it. */
export async function openScreen(page: Page, name: string, params?: object) {
  await page.waitForFunction(() => window.navigationRef?.isReady());
  await page.evaluate(
    ([name, params]) => window.navigationRef.navigate(name, params),
    [name, params],
  );
}

/** Screens lower in the stack stay mounted, so text is looked up among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressControl(page: Page, name: string | RegExp, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Presses the button that opens a file picker, and picks a file with this content. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
  mimeType = 'text/csv',
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Presses the dialog's button, which may repeat the label of the button that opened it. */
export function confirmDialog(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
