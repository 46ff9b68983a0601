const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const PORT = 4173;

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidate) => fs.existsSync(candidate));

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Australia/Sydney',
    locale: 'en-AU',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: 'flows.spec.js' },
    { name: 'accessibility', testMatch: 'accessibility.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
  ],
  webServer: {
    command: `npm run export:preview && http-server dev/dist -a 127.0.0.1 -p ${PORT} -c-1 --silent`,
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
