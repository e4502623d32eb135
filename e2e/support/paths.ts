import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

export const WEB_EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, "dev/dist");

export const SERVER_BINARY =
  process.env.E2E_SERVER_BINARY ?? path.join(REPOSITORY_ROOT, "server/target/debug/limbwise-dev");
