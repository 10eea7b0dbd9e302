import { test as baseTest, expect } from '@playwright/test';

export { expect };

interface Fixtures {
  /** Returns and clears the page's errors and foreign requests. One that is never taken fails the test. */
  takePageErrors: () => string[];
}

export const test = baseTest.extend<Fixtures>({
  takePageErrors: [
    async ({ context, baseURL }, use) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(`Uncaught: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.text().startsWith('logError:')) errors.push(message.text());
      });
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        async (route) => {
          errors.push(`Request outside the dev server: ${route.request().url()}`);
          await route.abort();
        },
      );
      await use(() => errors.splice(0));
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
