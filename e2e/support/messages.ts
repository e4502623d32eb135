import { randomUUID } from "node:crypto";
import { on, once } from "node:events";

import type { Page } from "@playwright/test";
import { WebSocket } from "ws";

import type { Account } from "./api";
import { openTab } from "./app";

/** Sends each text over a socket of its own and resolves when the server has confirmed them all. */
export async function sendMessages(
  serverUrl: string,
  sender: Account,
  conversationId: string,
  texts: string[],
) {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`);
  const frames = on(socket, "message", { close: ["close"] });
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "auth", token: sender.token }));

  const remainingTexts = [...texts];
  for await (const [frame] of frames) {
    const event = JSON.parse(String(frame));
    if (event.type === "error") throw new Error(`The server refused a message: ${frame}`);
    if (event.type !== "ready" && event.type !== "message:new") continue;
    const text = remainingTexts.shift();
    if (text === undefined) break;
    socket.send(JSON.stringify({ type: "message:send", id: randomUUID(), conversationId, text }));
  }
  socket.close();
}

export async function openThread(page: Page, participantName: string) {
  await openTab(page, "Messages");
  await page.getByRole("button", { name: new RegExp(`^${participantName}\\b`) }).click();
}
