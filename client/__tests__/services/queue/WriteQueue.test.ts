import AsyncStorage from "@react-native-async-storage/async-storage";

import { createQueueStorage } from "../../../services/queue/queueStorage";
import { WriteQueue } from "../../../services/queue/WriteQueue";
import { buildJournalWrite } from "../../support/writeBuilders";

const [FIRST, SECOND] = [buildJournalWrite("first"), buildJournalWrite("second")];

function createQueue({ userId = "user-1", outcomes = [] } = {}) {
  const sendWrite = jest.fn(async () => outcomes.shift() ?? "confirmed");
  const reportError = jest.fn();
  const onSendingStopped = jest.fn();
  const cacheConfirmedWrites = jest.fn();
  const storage = createQueueStorage(userId);
  const queue = new WriteQueue({
    storage,
    sendWrite,
    cacheConfirmedWrites,
    reportError,
    onSendingStopped,
  });
  return {
    queue,
    sendWrite,
    cacheConfirmedWrites,
    reportError,
    onSendingStopped,
    listSentIds: () => sendWrite.mock.calls.map(([write]) => write.id),
    listItems: () => queue.getSnapshot().items.map(({ write, status }) => `${write.id} ${status}`),
  };
}

/** Stores `writes`, starts a queue and runs it until it waits for a timer or is idle. */
async function runQueue(writes, options) {
  const context = createQueue(options);
  if (writes.length > 0) await context.queue.enqueue(...writes);
  context.queue.start();
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it("stores each write under its own key before enqueue resolves", async () => {
  await createQueue().queue.enqueue(FIRST, SECOND);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

it("rejects and queues nothing when storage fails", async () => {
  const { queue, listItems } = createQueue();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));
  await expect(queue.enqueue(FIRST)).rejects.toThrow("disk full");
  expect(listItems()).toEqual([]);
});

it("replays 1,000 stored writes in order with one cache refresh", async () => {
  const writes = Array.from({ length: 1000 }, (_, index) => buildJournalWrite(`entry-${index}`));
  await createQueue().queue.enqueue(...writes);
  const { listSentIds, onSendingStopped } = await runQueue([]);
  expect(listSentIds()).toEqual(writes.map(({ id }) => id));
  expect(onSendingStopped).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("doubles the delay between retries and sends nothing behind the failing write", async () => {
  jest.spyOn(Math, "random").mockReturnValueOnce(1).mockReturnValueOnce(1);
  const { listSentIds } = await runQueue([FIRST, SECOND], { outcomes: ["retry", "retry"] });
  await jest.advanceTimersByTimeAsync(2999);
  expect(listSentIds()).toEqual(["first", "first"]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listSentIds()).toEqual(["first", "first", "first", "second"]);
});

it("skips the backoff on flush", async () => {
  const { queue, listItems } = await runQueue([FIRST], { outcomes: ["retry"] });
  queue.flush();
  await jest.advanceTimersByTimeAsync(0);
  expect(listItems()).toEqual([]);
});

it("pauses on a 401 and uploads when the same user signs in", async () => {
  const paused = await runQueue([FIRST], { outcomes: ["pause"] });
  paused.queue.flush();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(paused.listSentIds()).toEqual(["first"]);
  expect((await runQueue([])).listSentIds()).toEqual(["first"]);
});

it("never sends another user's writes", async () => {
  await createQueue().queue.enqueue(FIRST);
  expect((await runQueue([], { userId: "user-2" })).listSentIds()).toEqual([]);
});

it("keeps a refused write across a restart and sends the writes behind it", async () => {
  const { listSentIds } = await runQueue([FIRST, SECOND], { outcomes: ["refused"] });
  expect(listSentIds()).toEqual(["first", "second"]);
  const restarted = await runQueue([]);
  expect(restarted.queue.getSnapshot().items).toMatchObject([{ status: "refused", write: FIRST }]);
  expect(restarted.listSentIds()).toEqual([]);
});

it("sends a refused write again on retryRefused", async () => {
  const { queue, listItems } = await runQueue([FIRST], { outcomes: ["refused"] });
  await queue.retryRefused();
  await jest.advanceTimersByTimeAsync(0);
  expect(listItems()).toEqual([]);
});

it("drops a refused write once a newer write of its record is confirmed", async () => {
  const edit = buildJournalWrite("first", { revision: 2 });
  expect((await runQueue([FIRST, edit], { outcomes: ["refused"] })).listItems()).toEqual([]);
});

it("discards refused writes only", async () => {
  const { queue, listItems } = await runQueue([FIRST, SECOND], { outcomes: ["refused", "retry"] });
  await queue.discardRefused([0, 1]);
  expect(listItems()).toEqual(["second pending"]);
});

it.each(['{"notes": "private', '{"version":2,"status":"pending"}'])(
  "keeps and reports the unreadable item %s",
  async (text) => {
    await AsyncStorage.setItem("account:user-1:queue:0", text);
    const { queue, listSentIds, reportError } = await runQueue([FIRST]);
    expect(listSentIds()).toEqual(["first"]);
    expect(await AsyncStorage.getItem("account:user-1:queue:0")).toBe(text);
    expect(queue.getSnapshot().unreadableCount).toBe(1);
    expect(reportError.mock.calls[0][0].message).not.toContain("private");
  },
);

describe("a backlog", () => {
  const writes = Array.from({ length: 100 }, (_, index) => buildJournalWrite(`entry-${index}`));

  it("updates the cache once for each batch", async () => {
    const { cacheConfirmedWrites, listItems } = await runQueue(writes);
    expect(cacheConfirmedWrites).toHaveBeenCalledTimes(2);
    expect(listItems()).toEqual([]);
  });

  it("updates the cache once for the few writes of one offline session", async () => {
    const { cacheConfirmedWrites } = await runQueue(writes.slice(0, 8));
    expect(cacheConfirmedWrites).toHaveBeenCalledTimes(1);
  });

  it("removes only the confirmed writes of a batch that fails", async () => {
    const outcomes = ["confirmed", "confirmed", "retry"];
    const { listItems, onSendingStopped } = await runQueue(writes, { outcomes });
    expect(listItems()).toEqual(writes.slice(2).map(({ id }) => `${id} pending`));
    expect(onSendingStopped).toHaveBeenCalledTimes(1);
  });

  it("continues past a refused write", async () => {
    const { listItems } = await runQueue(writes, { outcomes: ["confirmed", "refused"] });
    expect(listItems()).toEqual(["entry-1 refused"]);
  });
});
