import { defineConfig } from '@playwright/test';
import { findProgram } from './test/support/requirements';
import { WINDOW_SIZES } from './test/e2e/support/windowSizes';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  findProgram('chromium-headless-shell') ??
  findProgram('chromium') ??
  undefined;

export default defineConfig({
  testDir: `${__dirname}/test/e2e`,
  outputDir: `${__dirname}/test-results`,
  globalSetup: require.resolve('./test/e2e/support/startPreview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    hasTouch: true,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Without a Chromium on PATH, Playwright looks for an installed Google Chrome.
    channel: chromiumPath ? undefined : 'chrome',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        // Skia needs WebGL, which a machine without a GPU renders in software.
        '--enable-unsafe-swiftshader',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: (['ipad', 'iphone'] as const).map(name => ({
    name,
    use: { viewport: WINDOW_SIZES[name].viewport },
  })),
});
