import {
  HEARTBEAT_INTERVAL_MS,
  MAX_BACKOFF_MS,
  RESPONSE_TIMEOUT_MS,
  SocketClient,
} from "../../services/socketClient";

let connections;

class FakeWebSocket {
  sentEvents = [];
  close = jest.fn();
  constructor(url) {
    this.url = url;
    connections.push(this);
  }
  send(frame) {
    this.sentEvents.push(JSON.parse(frame));
  }
  receive(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
  accept() {
    this.onopen();
    this.receive({ type: "ready" });
  }
}

function connectClient() {
  const options = {
    url: "wss://api.test/ws",
    token: "secret",
    onReconnect: jest.fn(),
    onTokenRejected: jest.fn(),
  };
  const client = new SocketClient(options);
  client.connect();
  connections[0].accept();
  return { client, ...options };
}

beforeEach(() => {
  connections = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("sends the token in the first frame and not in the URL", () => {
  connectClient();
  expect(connections[0].url).toBe("wss://api.test/ws");
  expect(connections[0].sentEvents).toEqual([{ type: "auth", token: "secret" }]);
});

test("asks for a refetch on a reconnection but not on the first connection", () => {
  const { onReconnect } = connectClient();
  expect(onReconnect).not.toHaveBeenCalled();
  connections[0].onclose({ code: 1012 });
  jest.advanceTimersToNextTimer();
  connections[1].accept();
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test("stays connected while heartbeats are answered", () => {
  const { client } = connectClient();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  expect(connections[0].sentEvents.at(-1)).toEqual({ type: "ping" });
  connections[0].receive({ type: "pong" });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
  expect(client.getStatus()).toBe("connected");
});

test("drops a connection that leaves a heartbeat unanswered", () => {
  const { client } = connectClient();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  expect(client.getStatus()).toBe("disconnected");
  expect(connections[0].close).toHaveBeenCalled();
});

test("doubles the backoff up to its maximum", () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(1);
  connectClient();
  const delays = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    connections.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  random.mockRestore();
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_BACKOFF_MS, MAX_BACKOFF_MS]);
});

test("reports a rejected token and does not retry", () => {
  const { onTokenRejected } = connectClient();
  connections[0].onclose({ code: 4401 });
  expect(onTokenRejected).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test("neither sends nor reconnects after disconnect", () => {
  const { client } = connectClient();
  client.disconnect();
  client.send({ type: "ping" });
  expect(connections[0].sentEvents).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("sends a message without the characters that the server refuses", () => {
  const { client } = connectClient();
  client.send({ type: "message:send", text: "Hello\0\ud83d" });
  expect(connections[0].sentEvents.at(-1).text).toBe("Hello");
});
