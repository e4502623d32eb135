import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import sirv from "sirv";

import { STORED_USER_KEY } from "../../client/constants/storageKeys";
import type { NotificationPermission } from "../../client/services/types";
import { PREVIEW_STORAGE_KEYS } from "../../dev/previewStorage";
import { type Account, type Api, createApi } from "./api";
import { WEB_EXPORT_DIRECTORY } from "./paths";
import { listenOnLoopback, startServer, type TestServer } from "./server";

/** A Monday. */
const START_TIME = "2027-03-01T09:00:00Z";

interface OpenAppOptions extends BrowserContextOptions {
  notificationPermission?: NotificationPermission;
  /** Runs before the app loads, for example to intercept requests. */
  before?: (page: Page) => Promise<unknown>;
}

export interface TestClock {
  /** Moves the server and every open page to `time`. The clocks keep running from there. */
  set(time: string): Promise<void>;
  now(): Date;
}

interface TestFixtures {
  contexts: BrowserContext[];
  clock: TestClock;
  api: Api;
  /** Opens the app on a new phone, signed in as `account` when one is given. */
  openApp: (account?: Account, options?: OpenAppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** The demo clinic is seeded relative to today, so it runs at real time. */
  hasDemoData: boolean;
  /** Whether pages follow `clock`. Its replacement timers would distort a measurement. */
  hasFakeClock: boolean;
  server: TestServer;
  appUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasDemoData: [false, { scope: "worker" }],
  hasFakeClock: [true, { scope: "worker" }],

  server: [
    async ({ hasDemoData }, use) => {
      const server = await startServer({ hasDemoData });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 200_000 },
  ],

  appUrl: [
    async ({}, use) => {
      if (process.env.E2E_APP_URL) return use(process.env.E2E_APP_URL);
      const staticServer = await listenOnLoopback(sirv(WEB_EXPORT_DIRECTORY, { single: true }));
      await use(staticServer.url);
      await staticServer.close();
    },
    { scope: "worker" },
  ],

  contexts: async ({}, use) => {
    const contexts: BrowserContext[] = [];
    await use(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  clock: async ({ server, contexts, hasDemoData }, use) => {
    let offsetMs = 0;
    const clock: TestClock = {
      async set(time) {
        offsetMs = Date.parse(time) - Date.now();
        await server.setClock(time);
        await Promise.all(contexts.map((context) => context.clock.setSystemTime(time)));
      },
      now: () => new Date(Date.now() + offsetMs),
    };
    await clock.set(hasDemoData ? new Date().toISOString() : START_TIME);
    await use(clock);
  },

  api: ({ server, clock }, use) => use(createApi(server.url, clock.now)),

  openApp: async ({ browser, appUrl, server, clock, contexts, hasFakeClock }, use) => {
    const uncaughtErrors: Error[] = [];

    await use(async (account, { before, notificationPermission, ...contextOptions } = {}) => {
      const storage = {
        [PREVIEW_STORAGE_KEYS.apiUrl]: server.url,
        [PREVIEW_STORAGE_KEYS.notificationPermission]: notificationPermission ?? "granted",
        ...(account && {
          [PREVIEW_STORAGE_KEYS.token]: account.token,
          [STORED_USER_KEY]: JSON.stringify(account.user),
        }),
      };
      const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        timezoneId: account?.user.timeZone ?? "UTC",
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      if (hasFakeClock) await context.clock.install({ time: clock.now() });

      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await before?.(page);
      await page.goto(appUrl);
      return page;
    });

    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },
});

export { expect };
