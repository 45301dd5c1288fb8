import path from 'node:path';
import { defineConfig } from '@playwright/test';
import rootConfig from '../../playwright.config';

// Playwright resolves a configuration's relative paths against its own directory.
const resolveFromRoot = (relativePath = '.') => path.resolve(__dirname, '../..', relativePath);

export default defineConfig({
  ...rootConfig,
  testDir: '.',
  outputDir: resolveFromRoot('test-results/performance'),
  workers: 1,
  timeout: 600_000,
  globalSetup: resolveFromRoot(rootConfig.globalSetup),
  projects: [{ name: 'performance', testMatch: '*.bench.ts' }],
  webServer: rootConfig.webServer.map((server) => ({
    ...server,
    cwd: resolveFromRoot(server.cwd),
  })),
});
