import { expect, type Locator, type Page, type Route } from "@playwright/test";

import type { LocalNotification } from "../../client/services/types";
import { PREVIEW_STORAGE_KEYS } from "../../dev/previewStorage";

/** A string must be the button's whole name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function waitForHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

/** Scrolls `locator` to the top of its scroll view. */
export function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

export async function openTab(page: Page, title: string) {
  await page.getByRole("tab", { name: title }).click();
}

export async function openSettings(page: Page) {
  await page.getByRole("button", { name: "Settings", exact: true }).last().click();
}

/** Airplane mode. The app's own files still load, as they do from a phone's storage. */
export async function setOffline(page: Page, isOffline: boolean) {
  const appFiles = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }));
  }
  await page.context().setOffline(isOffline);
  if (!isOffline) await page.unroute(appFiles);
}

function routeApiRequests(page: Page, urlPattern: RegExp, handle: (route: Route) => unknown) {
  return page.route(urlPattern, (route) =>
    route.request().resourceType() === "xhr" ? handle(route) : route.fallback(),
  );
}

/** Leaves matching API requests unanswered, which holds a screen in its loading state. */
export function stallRequests(page: Page, urlPattern: RegExp) {
  return routeApiRequests(page, urlPattern, () => undefined);
}

/** Answers matching API requests with a server fault. `page.unroute(urlPattern)` ends it. */
export function failRequests(page: Page, urlPattern: RegExp) {
  return routeApiRequests(page, urlPattern, (route) =>
    route.fulfill({
      status: 500,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "internal_error", message: "injected fault", fields: [] },
    }),
  );
}

/** Each state of a screen whose request has no result, with the function that causes it. */
export const REQUEST_STATES = [
  ["loading", stallRequests],
  ["error", failRequests],
] as const;

/** Waits for the skeleton or the Retry button. */
export async function waitForRequestState(page: Page, state: "loading" | "error") {
  const indicator =
    state === "loading"
      ? page.getByRole("progressbar", { name: "Loading" })
      : page.getByRole("button", { name: "Retry" });
  await expect(indicator.first()).toBeVisible();
}

/** The local notifications that the app has shown, or has scheduled for later. */
export async function listNotifications(
  page: Page,
  kind: "presented" | "scheduled" = "presented",
): Promise<(LocalNotification & { date?: string })[]> {
  const key = PREVIEW_STORAGE_KEYS[`${kind}Notifications`];
  return JSON.parse(await page.evaluate((name) => localStorage.getItem(name) ?? "[]", key));
}

/** Waits until the query cache on disk contains `text`, so that a reload will find it. */
export async function waitForStoredCache(page: Page, text: string) {
  const readStoredFiles = () =>
    page.evaluate(async () => {
      const responses = await (await caches.open("files")).matchAll();
      return (await Promise.all(responses.map((response) => response.text()))).join();
    });
  await expect.poll(async () => (await readStoredFiles()).includes(text)).toBe(true);
}
