const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, APP_PORT, APP_URL } = require('./e2e/support/addresses');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
// The headless shell comes first because it opens pages faster.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const SERVER_OPTIONS = {
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
};

function findChromium() {
  const command = CHROMIUM_COMMANDS.map((name) => `command -v ${name}`).join(' || ');
  try {
    return process.env.CHROMIUM_PATH || execFileSync('sh', ['-c', command]).toString().trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

module.exports = defineConfig({
  outputDir: `artifacts/e2e-${APP_PORT}/results`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    ...[PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' },
    })),
  ],
  webServer: [
    {
      ...SERVER_OPTIONS,
      command: `exec .venv/bin/python -m dev.serve_temporary --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
    },
    { ...SERVER_OPTIONS, command: `node scripts/serve-preview.mjs ${APP_PORT}`, url: APP_URL },
  ],
});
