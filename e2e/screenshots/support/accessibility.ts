import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../../support/app';

const FAILING_IMPACTS = ['serious', 'critical'];

/** A soft assertion, so that the test still writes its remaining screenshots. */
export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Asks for a tab stop on scrolling elements, for a desktop keyboard. react-native-web gives a
    // ScrollView none, and VoiceOver and TalkBack scroll the native view without one.
    .disableRules('scrollable-region-focusable')
    // Skips the blank page that axe otherwise opens to merge the results of several frames.
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions).toEqual([]);
}
