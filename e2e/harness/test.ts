import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { type Api, createApi, type User } from './api.ts';
import { type Server, startServer } from './server.ts';

export { expect };

const TOKEN_KEY = 'flatshare.token';

type OpenOptions = BrowserContextOptions & { user?: User; path?: string };

type Fixtures = {
  /** Set with `test.use({ sampleAds: 500 })`. */
  sampleAds: number;
  /** The real backend, new and empty for each test. */
  server: Server;
  api: Api;
  /** Opens the app in a browser of its own, signed in if a user is given. */
  openApp(options?: OpenOptions): Promise<Page>;
  /** Any uncaught error in any page fails the test. */
  pageErrors: Error[];
};

export const test = base.extend<Fixtures>({
  sampleAds: [0, { option: true }],

  async server({ sampleAds }, provide, testInfo) {
    const server = await startServer({ sampleAds });
    await provide(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.readLog() });
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  api: ({ server }, provide) => provide(createApi(server)),

  // Playwright reads a fixture's needs from this pattern, and this one has none.
  // eslint-disable-next-line no-empty-pattern
  async pageErrors({}, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  async context({ context, pageErrors }, provide) {
    context.on('weberror', (event) => pageErrors.push(event.error()));
    await provide(context);
  },

  async openApp({ browser, server, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async ({ user, path = '/', ...options } = {}) => {
      const localStorage = user ? [{ name: TOKEN_KEY, value: user.token }] : [];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage }],
        },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
