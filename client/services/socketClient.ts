import type { ClientEvent, ServerEvent } from "../api/generated";
import { computeBackoffMs } from "../lib/backoff";
import { serializeRequest } from "../lib/requestJson";

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
export const MAX_BACKOFF_MS = 30_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

export type SocketStatus = "connecting" | "connected" | "disconnected";

/** What screens use of the connection to /ws. Each subscription returns its unsubscribe function. */
export interface Socket {
  getStatus: () => SocketStatus;
  subscribeToStatus: (listener: () => void) => () => void;
  subscribeToEvents: (listener: (event: ServerEvent) => void) => () => void;
  /** Does nothing unless the status is "connected". Only the server's reply confirms delivery. */
  send: (event: ClientEvent) => void;
}

interface SocketClientOptions {
  url: string;
  token: string;
  /** Called on connecting after any time in which events may have been missed. */
  onReconnect: () => void;
  onTokenRejected: () => void;
}

/** Keeps one authenticated WebSocket open between `connect` and `disconnect`. */
export class SocketClient implements Socket {
  private status: SocketStatus = "disconnected";
  private webSocket: WebSocket | undefined;
  private failureCount = 0;
  private hasMissedEvents = false;
  /** The one pending step: the next heartbeat, a response deadline or the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly statusListeners = new Set<() => void>();
  private readonly eventListeners = new Set<(event: ServerEvent) => void>();

  constructor(private readonly options: SocketClientOptions) {}

  getStatus = (): SocketStatus => this.status;

  subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  subscribeToEvents = (listener: (event: ServerEvent) => void): (() => void) => {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  };

  send = (event: ClientEvent): void => {
    if (this.status === "connected") this.webSocket?.send(serializeRequest(event));
  };

  /** Connects without waiting for the backoff, or checks that the open connection still works. */
  connect(): void {
    if (this.status === "connected") this.sendHeartbeat();
    if (this.status !== "disconnected") return;

    const webSocket = new WebSocket(this.options.url);
    const authEvent: ClientEvent = { type: "auth", token: this.options.token };
    webSocket.onopen = () => webSocket.send(JSON.stringify(authEvent));
    webSocket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as ServerEvent);
    webSocket.onclose = ({ code }) => this.handleClose(code);
    this.webSocket = webSocket;
    this.expectResponse();
    this.setStatus("connecting");
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.webSocket) {
      Object.assign(this.webSocket, { onopen: null, onmessage: null, onclose: null }).close();
      this.webSocket = undefined;
    }
    this.hasMissedEvents = true;
    this.setStatus("disconnected");
  }

  private handleEvent(event: ServerEvent): void {
    this.scheduleStep(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    if (event.type === "ready") {
      this.failureCount = 0;
      this.setStatus("connected");
      if (this.hasMissedEvents) this.options.onReconnect();
    }
    this.eventListeners.forEach((listener) => listener(event));
  }

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      this.options.onTokenRejected();
      return;
    }
    this.scheduleStep(() => this.connect(), computeBackoffMs(this.failureCount, MAX_BACKOFF_MS));
    this.failureCount += 1;
  }

  private sendHeartbeat(): void {
    this.send({ type: "ping" });
    this.expectResponse();
  }

  /** A connection that lost its route stays open but silent, so silence counts as a close. */
  private expectResponse(): void {
    this.scheduleStep(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private setStatus(status: SocketStatus): void {
    this.status = status;
    this.statusListeners.forEach((listener) => listener());
  }
}
