import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';
import { WINDOW_SIZES } from '../e2e/support/windowSizes';

export default defineConfig({
  ...e2eConfig,
  testDir: __dirname,
  testMatch: '*.shots.ts',
  projects: Object.entries(WINDOW_SIZES).map(([name, { viewport }]) => ({
    name,
    use: { viewport },
  })),
});
