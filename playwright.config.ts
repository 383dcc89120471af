import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/fixtures';
import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8099;
/** Set it to the address of `npm run dev` to skip the exported preview. */
const devServerUrl = process.env.APP_URL;

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  sun: { isSunMode: true },
  'fr-320': { locale: 'fr-FR', viewport: { width: 320, height: 640 } },
  es: { locale: 'es-419' },
  pt: { locale: 'pt-BR' },
} as const;

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: devServerUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
      },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testMatch: 'screenshots.spec.ts',
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
});
