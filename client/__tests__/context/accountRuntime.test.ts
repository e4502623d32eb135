import { focusManager, onlineManager } from "@tanstack/react-query";

import { createAccountRuntime } from "../../context/accountRuntime";
import { setApiUrl } from "../../services/apiConnection";
import { buildUser } from "../support/builders";
import { createFakeServices } from "../support/fakeServices";

let services;
let runtime;
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  setApiUrl("https://api.example.com/");
  services = createFakeServices();
  runtime = createAccountRuntime({ token: "secret", user: buildUser() }, services, jest.fn());
  stop = runtime.start();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test("opens a secure socket with no token in its address", () => {
  expect(WebSocket.mock.calls).toEqual([["wss://api.example.com/ws"]]);
});

test("the socket follows the connection", () => {
  onlineManager.setOnline(false);
  expect(runtime.socket.getStatus()).toBe("disconnected");
  onlineManager.setOnline(true);
  expect(runtime.socket.getStatus()).toBe("connecting");
});

test("the cache is saved at once when the app leaves the foreground", async () => {
  runtime.queryClient.setQueryData(["link"], "cached link");
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(services.files.writeText.mock.lastCall[1]).toContain("cached link");
});

test("a stopped runtime does not reconnect", () => {
  stop();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  expect(WebSocket).toHaveBeenCalledTimes(1);
});
