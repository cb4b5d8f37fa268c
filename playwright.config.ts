import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH. Install one or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export const PREVIEW_SERVER = {
  command: 'npm run dev',
  // Port 0 takes any free port. Playwright passes the captured URL to its workers as PREVIEW_URL.
  env: { PORT: '0' },
  wait: { stdout: /Pinyon preview .+ at (?<preview_url>\S+)/ },
  timeout: 900_000,
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: process.env.PREVIEW_URL ? undefined : PREVIEW_SERVER,
});
