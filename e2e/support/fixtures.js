import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { Phone } from './Phone';
import { TestServer } from './TestServer';

export { expect };

export const test = baseTest.extend({
  server: ({ request }, provideFixture) => provideFixture(new TestServer(request)),

  /** Creates a further installation. An uncaught error on any of them fails the test. */
  createPhone: async ({ browser, server }, provideFixture) => {
    const pages = [];
    const uncaughtErrors = [];
    await provideFixture(async () => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), API_URL);
      return new Phone(page, server);
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ createPhone }, provideFixture) => provideFixture(await createPhone()),
});
