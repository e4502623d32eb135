import { execSync } from "node:child_process";

import { REPOSITORY_ROOT } from "./paths";

/** Builds the server and the browser preview, unless the environment names ready ones. */
export default function buildApplications() {
  const options = { cwd: REPOSITORY_ROOT, stdio: "inherit" } as const;
  if (!process.env.E2E_SERVER_BINARY) execSync("npm run --silent build:server", options);
  if (!process.env.E2E_APP_URL) execSync("npm run --silent build:preview", options);
}
