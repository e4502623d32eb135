import type { Page } from "@playwright/test";

import { failRequests, setOffline } from "./app";
import { expect } from "./screens";

export const LONG_NOTE =
  "Sharp at the front of the knee on the way down, so I stopped after four. Iced it afterwards and it had settled by the evening.";

/** Lets the cached data go stale, and reconnects so that the app refetches it. */
export async function refetchStaleData(page: Page) {
  await page.clock.fastForward("01:00");
  await setOffline(page, true);
  await expect(page.getByText("Showing what’s saved").last()).toBeVisible();
  await setOffline(page, false);
}

/** Fails a refetch of the matching requests, and waits for the warning over the cached data. */
export async function failRefetch(page: Page, urlPattern: RegExp) {
  await failRequests(page, urlPattern);
  await refetchStaleData(page);
  await expect(page.getByText("Couldn’t refresh").filter({ visible: true })).toBeVisible();
}
