import { test } from '../support/app';
import { ROUTE_DEFINITIONS } from './definitions';
import { emptyLists, failRequest, lengthenNames, routeApiReads } from './support/apiResponses';
import { saveScreenshots } from './support/profiles';
import { openDefinition, waitUntilLoaded } from './support/screenDefinition';

/** No screen opens until the profile has loaded. */
const STARTUP_PATHS = ['/me'];

for (const definition of ROUTE_DEFINITIONS) {
  const { name } = definition;
  // Every other screen is opened from the event list, so its events have loaded.
  const exemptPaths = name === 'event-list' ? STARTUP_PATHS : [...STARTUP_PATHS, '/events'];

  test(`${name} loading, error and empty`, async ({ openApp }) => {
    const pendingRoutes = [];
    const { page } = await openDefinition(openApp, definition, (page) =>
      routeApiReads(page, async (route) => pendingRoutes.push(route), exemptPaths),
    );
    await saveScreenshots(page, name, 'loading');

    await routeApiReads(page, failRequest, exemptPaths);
    await Promise.all(pendingRoutes.map(failRequest));
    await waitUntilLoaded(page);
    await saveScreenshots(page, name, 'error', ['light', 'dark', 'narrow']);

    await routeApiReads(page, emptyLists, exemptPaths);
    // The app refetches failed queries when it comes back online.
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Try again' }).first().waitFor({ state: 'hidden' });
    await waitUntilLoaded(page);
    await saveScreenshots(page, name, 'empty');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });

  test(`${name} with long names`, async ({ openApp }) => {
    const { page } = await openDefinition(openApp, definition, (page) =>
      routeApiReads(page, lengthenNames),
    );
    await waitUntilLoaded(page);
    await saveScreenshots(page, name, 'long-names', ['light', 'narrow']);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
