import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle({ projects }: FullConfig) {
  const baseUrl = projects[0].use.baseURL;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)[1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, baseUrl));
  const bundle = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${bundle.slice(0, 2000)}`);
}
