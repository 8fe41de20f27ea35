import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

function findChromiumPath(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'benchmark', testDir: 'benchmarks', timeout: 1_800_000 },
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000, use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev.end_to_end_server ${API_PORT} ${PREVIEW_URL}`,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export dev --platform web && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
