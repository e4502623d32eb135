import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { expect } from "@playwright/test";
import { Client } from "pg";

import { createJsonClient } from "./jsonClient";
import { REPOSITORY_ROOT, SERVER_BINARY } from "./paths";

const STARTUP_TIMEOUT_MS = 180_000;

/** Serves `listener` on a free loopback port. */
export async function listenOnLoopback(listener?: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server[Symbol.asyncDispose](),
  };
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL!);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/** Starts the development binary with a database and a file store of its own. */
export async function startServer({ hasDemoData }: { hasDemoData: boolean }) {
  const reservation = await listenOnLoopback();
  await reservation.close();
  const { url } = reservation;
  const databaseName = `limbwise_e2e_${randomUUID().replaceAll("-", "")}`;
  const fileDirectory = await mkdtemp(path.join(tmpdir(), "limbwise-e2e-"));

  const child = spawn(SERVER_BINARY, {
    cwd: fileDirectory,
    env: {
      RUST_LOG: "warn",
      ...process.env,
      HOST: "127.0.0.1",
      PORT: new URL(url).port,
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATABASE_POOL_SIZE: "5",
      FILE_STORE_URL: pathToFileURL(fileDirectory).href,
      DEMO_ACCOUNTS_PATH: hasDemoData ? path.join(REPOSITORY_ROOT, "dev/accounts.json") : undefined,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(child, "exit");
  const client = createJsonClient(url);

  await Promise.race([
    expect(async () => child.exitCode ?? client.get("/health")).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    }),
    exit,
  ]);
  if (child.exitCode !== null) throw new Error(`${SERVER_BINARY} exited with ${child.exitCode}`);

  return {
    url,
    setClock: (now: string | null) => client.put("/dev/clock", { now }),
    listPushes: () => client.get<{ userId: string; title: string; body: string }[]>("/dev/pushes"),
    listMails: () => client.get<{ to: string; subject: string; body: string }[]>("/dev/mails"),
    runJobs: () => client.post("/dev/jobs/run"),
    async stop() {
      child.kill("SIGKILL");
      await exit;
      await dropDatabase(databaseName);
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
