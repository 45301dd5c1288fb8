import type { Page } from '@playwright/test';

const CPU_SLOWDOWN = 4;
/** Covers what follows an action unseen, such as its request and the write to storage. */
const SETTLE_TIME_MS = 500;

/**
 * Runs in the page, because Playwright's own locators would take the CPU time being measured. Each
 * function resolves once the result is in the DOM and the main thread is idle again.
 */
function installDriver() {
  async function waitUntilShown(selector: string) {
    const deadlineMs = performance.now() + 60_000;
    while (!document.querySelector(selector)) {
      if (performance.now() > deadlineMs) throw new Error(`No element matched ${selector} in 60 s`);
      await new Promise(requestAnimationFrame);
    }
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
  }
  window.driver = {
    waitUntilShown,
    press(selector: string, resultSelector: string) {
      document.querySelector(selector).click();
      return waitUntilShown(resultSelector);
    },
    async typeText(selector: string, text: string, resultSelector: string) {
      document.querySelector(selector).focus();
      for (const character of text) {
        document.execCommand('insertText', false, character);
        await waitUntilShown(selector);
      }
      await waitUntilShown(resultSelector);
    },
    openScreen(name: string, params: object, resultSelector: string) {
      window.navigationRef.navigate(name, params);
      return waitUntilShown(resultSelector);
    },
  };
}

async function timeDriverCall({ functionName, args }) {
  const startMs = performance.now();
  await window.driver[functionName](...args);
  return performance.now() - startMs;
}

/** The `measure` functions give `{ elapsedMs, cpuMs }` for one action. */
export async function createMeter(page: Page) {
  await page.addInitScript(installDriver);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Performance.enable', { timeDomain: 'threadTicks' });

  async function getCpuTimeMs() {
    const { metrics } = await devtools.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  }

  return {
    /** A throttled page keeps a core busy even when idle, so only one is throttled at a time. */
    async runThrottled<Result>(run: () => Promise<Result>) {
      await devtools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
      const result = await run();
      await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
      return result;
    },

    async measureLaunch(resultSelector: string) {
      await page.goto('/', { waitUntil: 'commit' });
      const elapsedMs = await page.evaluate(
        (selector) => window.driver.waitUntilShown(selector).then(() => performance.now()),
        resultSelector,
      );
      // Every stored query is refetched at launch.
      await page.waitForLoadState('networkidle');
      // The counter restarts with each document.
      return { elapsedMs, cpuMs: await getCpuTimeMs() };
    },

    async measureAction(functionName: string, ...args: unknown[]) {
      const startCpuMs = await getCpuTimeMs();
      const elapsedMs = await page.evaluate(timeDriverCall, { functionName, args });
      await page.waitForTimeout(SETTLE_TIME_MS);
      return { elapsedMs, cpuMs: (await getCpuTimeMs()) - startCpuMs };
    },
  };
}
