import { defineConfig } from '@playwright/test';
import which from 'which';

const API_PORT = process.env.E2E_API_PORT ?? '4001';
const APP_PORT = process.env.E2E_APP_PORT ?? '8082';

function findChromium(): string {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  metadata: { apiPort: API_PORT },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    // The journeys share one server, and some of them shift its clock.
    { name: 'journeys', testMatch: '*.journey.ts', workers: 1 },
    { name: 'screenshots-profiles', testMatch: 'profiles.screens.ts', fullyParallel: true },
    { name: 'screenshots-states', testMatch: 'states.screens.ts', fullyParallel: true },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/temporaryMain.ts',
      cwd: 'server',
      env: { PORT: API_PORT },
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npx expo start dev --offline --no-dev --port ${APP_PORT}`,
      env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: `http://localhost:${APP_PORT}/status`,
      timeout: 120_000,
    },
  ],
});
