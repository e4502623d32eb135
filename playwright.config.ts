import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

process.loadEnvFile("dev/settings.env");

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  globalSetup: "./e2e/support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screens",
      testDir: "e2e/screens",
      testMatch: "*.screens.ts",
      timeout: 600_000,
    },
  ],
});
