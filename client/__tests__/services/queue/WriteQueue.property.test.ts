import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";

import { classifyFailure } from "../../../api/sync";
import { createNetworkError, parseErrorResponse } from "../../../lib/apiError";
import { createQueueStorage } from "../../../services/queue/queueStorage";
import { WriteQueue } from "../../../services/queue/WriteQueue";
import { buildJournalWrite } from "../../support/writeBuilders";

const SEED = 20270301;
const LATENCY_MS = 100;

const faults = fc.array(fc.constantFrom("none", "drop", "lostResponse", 401, 429, 500, 503), {
  maxLength: 40,
  size: "max",
});
const commands = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ recordIndex: fc.nat(4) }) },
    { weight: 3, arbitrary: fc.record({ delayMs: fc.nat(3000) }) },
    { weight: 1, arbitrary: fc.constantFrom({ restart: true }, { flush: true }) },
  ),
  { maxLength: 60, size: "max" },
);

const describeWrite = ({ id, body }) => `${id} revision ${body.revision}`;

/** A server behind a network that applies the next of `pendingFaults` to each request. */
function createServer(pendingFaults) {
  const applied = [];
  const revisions = new Map();
  // As on the real server, a replay changes nothing. A restart replays the unfinished batch.
  function applyWrite(write) {
    if (write.body.revision <= (revisions.get(write.id) ?? 0)) return;
    revisions.set(write.id, write.body.revision);
    applied.push(describeWrite(write));
  }
  async function sendWrite(write) {
    const fault = pendingFaults.shift() ?? "none";
    if (fault === "none" || fault === "lostResponse") applyWrite(write);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (fault === "none") return "confirmed";
    const body = { code: fault === 401 ? "unauthenticated" : "service_unavailable", message: "" };
    return classifyFailure(
      typeof fault === "number" ? parseErrorResponse(fault, body) : createNetworkError(),
    );
  }
  return { sendWrite, applied };
}

it("loses, duplicates and reorders nothing through faults and restarts", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(commands, faults, async (commandList, faultList) => {
    await AsyncStorage.clear();
    const server = createServer([...faultList]);
    const reportError = jest.fn();
    const expected = [];
    const revisions = new Map();
    let queue;

    function restartQueue() {
      queue?.stop();
      queue = new WriteQueue({
        storage: createQueueStorage("user-1"),
        sendWrite: server.sendWrite,
        cacheConfirmedWrites: async () => undefined,
        onSendingStopped: () => undefined,
        reportError,
      });
      queue.start();
    }

    restartQueue();
    for (const { recordIndex, delayMs, restart, flush } of commandList) {
      if (recordIndex !== undefined) {
        const revision = (revisions.get(recordIndex) ?? 0) + 1;
        revisions.set(recordIndex, revision);
        const write = buildJournalWrite(`entry-${recordIndex}`, { revision });
        await queue.enqueue(write);
        expected.push(describeWrite(write));
      }
      if (restart) restartQueue();
      if (flush) queue.flush();
      await jest.advanceTimersByTimeAsync(delayMs ?? 0);
    }
    // Each 401 needs one more sign-in.
    for (let count = faultList.filter((fault) => fault === 401).length; count >= 0; count -= 1) {
      restartQueue();
      await jest.runAllTimersAsync();
    }

    expect(server.applied).toEqual(expected);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(reportError).not.toHaveBeenCalled();
  });
  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
