import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../../support/app';

const FAILING_IMPACTS = ['serious', 'critical'];

/** A soft assertion, so that the test still writes its remaining screenshots. */
export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Skips the blank page that axe otherwise opens to merge the results of several frames.
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions).toEqual([]);
}
