import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the app throws or logs an error. */
export const test = baseTest.extend<{ consoleErrors: string[] }>({
  consoleErrors: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        // Chromium itself logs each request that a test takes offline.
        const isOfflineRequest = message.text().includes('net::ERR_INTERNET_DISCONNECTED');
        if (message.type() === 'error' && !isOfflineRequest) errors.push(message.text());
      });
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
