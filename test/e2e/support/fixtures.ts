import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { PreviewApp } from './PreviewApp';

/** The browser logs each HTTP error status, which tests provoke on purpose. */
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource/;

/** A test that uses `app` also fails on an uncaught error or a React warning. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest, { project }) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
        errorMessages.push(message.text());
      }
    });

    await runTest(new PreviewApp(page, project.name as PreviewApp['sizeName'], randomUUID()));

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
