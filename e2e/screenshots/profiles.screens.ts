import { expect, openScreen, test } from '../support/app';
import { DEFINITIONS, getRouteName, ROUTE_DEFINITIONS } from './definitions';
import { expectNoAxeViolations } from './support/accessibility';
import { saveScreenshots } from './support/profiles';
import { loadDemo, openDefinition, waitUntilLoaded } from './support/screenDefinition';
import { deleteTemporaryEvents } from './support/temporaryEvents';

test.afterEach(deleteTemporaryEvents);

test('every registered screen has a definition', async ({ openApp }) => {
  const { user, event } = await loadDemo('theo');
  const page = await openApp(user);
  await openScreen(page, 'EventTabs', { eventId: event.id });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const stack = await page.evaluate(() => window.navigationRef.getRootState());
  const routeNames = [...stack.routeNames, ...stack.routes.at(-1).state.routeNames];

  const definedNames = ['EventTabs', ...DEFINITIONS.map(getRouteName)];
  expect(routeNames.filter((name) => !definedNames.includes(name))).toEqual([]);
});

for (const definition of DEFINITIONS) {
  const { name, interact } = definition;

  test(name, async ({ openApp }) => {
    const { page, demo } = await openDefinition(openApp, definition);
    await interact?.(page, demo);
    await waitUntilLoaded(page);
    await expect(
      page.getByRole('heading', { name: /Not available|That didn't load/ }),
    ).toBeHidden();

    await saveScreenshots(page, name, 'default', ['light']);
    await expectNoAxeViolations(page);
    await saveScreenshots(page, name, 'default', ['dark']);
    await expectNoAxeViolations(page);
    await saveScreenshots(page, name, 'default', ['narrow', 'tablet']);

    if (ROUTE_DEFINITIONS.includes(definition)) {
      await page.context().setOffline(true);
      await saveScreenshots(page, name, 'offline');
    }
  });
}
