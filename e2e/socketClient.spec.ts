import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { expect, test } from "@playwright/test";

import type { ClientEvent } from "../client/api/generated";
import { SocketClient } from "../client/services/socketClient";
import { SERVER_BINARY } from "./support/paths";

async function startEchoServer(port = "0") {
  const child = spawn(path.join(path.dirname(SERVER_BINARY), "limbwise-echo"), {
    env: { PORT: port },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [line] = await once(createInterface(child.stdout), "line");
  return {
    url: line.replace("listening on ", ""),
    async stop() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}

test("the socket client exchanges events with the echo server, also after its restart", async () => {
  let server = await startEchoServer();
  const events: unknown[] = [];
  let reconnectCount = 0;
  const client = new SocketClient({
    url: server.url,
    token: "token",
    onReconnect: () => (reconnectCount += 1),
    onTokenRejected: () => events.push("token rejected"),
  });
  client.subscribeToEvents((event) => events.push(event));
  const message: ClientEvent = {
    type: "message:send",
    id: "1",
    conversationId: "2",
    text: "Grüße 🙂",
  };

  try {
    client.connect();
    await expect.poll(client.getStatus).toBe("connected");
    client.send(message);
    await expect.poll(() => events).toEqual([{ type: "ready" }, message]);

    await server.stop();
    server = await startEchoServer(new URL(server.url).port);
    await expect.poll(() => reconnectCount).toBe(1);
    client.send({ type: "ping" });
    await expect.poll(() => events.slice(2)).toEqual([{ type: "ready" }, { type: "pong" }]);
  } finally {
    client.disconnect();
    await server.stop();
  }
});
