import type { Page, Route } from '@playwright/test';
import { getApiPort } from '../../support/api';

const LONG_TITLE =
  'Sesquicentennial Intercollegiate Leadership and Philanthropy Symposium for Undergraduate Officers';

const LONG_TEXTS = {
  displayName: 'Christopher Maximilian Featherstonehaugh-Montgomery III',
  chapter: 'Gamma Delta Omicron Alumni Chapter of Greater Minneapolis',
  position: 'Assistant Regional Vice President for Undergraduate Affairs',
  location: 'Lake Buena Vista Convention and Exposition Center, Florida',
  room: 'Grand International Ballroom, Salons A to F, Mezzanine Level',
  name: 'Featherstonehaugh-Montgomery International Leadership Foundation',
  prize: LONG_TITLE,
  title: LONG_TITLE,
  question: LONG_TITLE,
};

type RouteHandler = (route: Route) => Promise<unknown>;

/** Passes the API's GET requests to `handler`. A later call takes precedence. */
export function routeApiReads(page: Page, handler: RouteHandler, exemptPaths: string[] = []) {
  const port = getApiPort();
  return page.route(
    (url) => url.port === port && !exemptPaths.includes(url.pathname),
    (route) => (route.request().method() === 'GET' ? handler(route) : route.fallback()),
  );
}

/** Answers with the server's response, after passing its JSON through `reviver`. */
function createJsonRewriter(reviver: (key: string, value: unknown) => unknown): RouteHandler {
  return async (route) => {
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    return route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  };
}

export const emptyLists = createJsonRewriter((key, value) => {
  if (key === 'items') return [];
  if (key === 'nextCursor') return undefined;
  return key.endsWith('Count') ? 0 : value;
});

export const lengthenNames = createJsonRewriter((key, value) =>
  value && typeof value === 'string' && Object.hasOwn(LONG_TEXTS, key) ? LONG_TEXTS[key] : value,
);

export const failRequest: RouteHandler = (route) => route.fulfill({ status: 500 });
