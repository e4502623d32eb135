// Runs the development server and Expo until either exits. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { fileURLToPath } from "node:url";

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

process.loadEnvFile(resolvePath("settings.env"));

const server = spawn("cargo", ["run", "--bin", "limbwise-dev"], {
  cwd: resolvePath("../server"),
  env: { DEMO_ACCOUNTS_PATH: resolvePath("accounts.json"), ...process.env },
  stdio: ["ignore", "inherit", "inherit"],
});

const expo = spawn(
  process.execPath,
  [fileURLToPath(import.meta.resolve("expo/bin/cli")), "start", ...process.argv.slice(2)],
  {
    cwd: resolvePath("."),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT },
    stdio: "inherit",
  },
);

function stopChildren() {
  server.kill("SIGINT");
  expo.kill("SIGINT");
}

for (const child of [server, expo]) {
  child.on("error", (error) => console.error(`Cannot run ${child.spawnfile}: ${error.message}`));
  child.on("close", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
