import AsyncStorage from "@react-native-async-storage/async-storage";

import { getCurrentStep } from "../../../lib/session/activeSession";
import { createSessionStorage } from "../../../services/session/sessionStorage";
import { SessionStore } from "../../../services/session/SessionStore";
import { buildSessionProgram, MONDAY } from "../../support/sessionBuilders";

const HOUR_MS = 3_600_000;

let writes;
const enqueueWrites = jest.fn(async (added) => void writes.push(...added));
const reportError = jest.fn();

const listWrites = (kind) => writes.filter((write) => write.kind === kind);

/** Creates a store on the same storage, as a new process does. */
async function launchStore() {
  const storage = createSessionStorage("user-1");
  const store = new SessionStore({ storage, enqueueWrites, reportError });
  await store.loadSession();
  return store;
}

async function beginSession(doses = [{}, {}]) {
  const store = await launchStore();
  await store.beginSession(buildSessionProgram(doses), MONDAY);
  return store;
}

function dispatchAll(store, ...types) {
  types.forEach((type) => store.dispatch({ type }));
}

function finishSets(store) {
  dispatchAll(store, "start", "completeSet", "completeSet", "completeSet");
}

function saveRating(store, changes = { pain: 2 }) {
  store.dispatch({ type: "editDraft", changes });
  return store.saveLog();
}

function logExercise(store, changes) {
  finishSets(store);
  return saveRating(store, changes);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-03-01T09:00:00Z") });
  writes = [];
});

it("queues the session and its log when the log is saved, before Finish", async () => {
  await logExercise(await beginSession());
  expect(writes).toMatchObject([
    { kind: "session", body: { status: "in_progress", endedAt: null } },
    { kind: "log", body: { completed: true, pain: 2, rpe: null, revision: 1 } },
  ]);
});

it("gives the session and its logs time-ordered ids", async () => {
  await logExercise(await beginSession());
  expect(writes.map(({ id }) => id.split("-")[2][0])).toEqual(["7", "7"]);
});

it("dates a session that runs from Monday 23:55 to 00:10 on Monday", async () => {
  jest.setSystemTime(Date.parse("2027-03-01T23:55:00Z"));
  const store = await beginSession([{}]);
  jest.setSystemTime(Date.parse("2027-03-02T00:10:00Z"));
  await logExercise(store);
  await store.endSession();
  expect(new Set(listWrites("session").map(({ id }) => id)).size).toBe(1);
  expect(writes.at(-1).body).toMatchObject({ status: "completed", scheduledDate: MONDAY });
});

it("keeps both logs and opens exercise 3 when the process dies after 2 of 4", async () => {
  const store = await beginSession([{}, {}, {}, {}]);
  await logExercise(store);
  await logExercise(store);
  const { state } = (await launchStore()).getSnapshot().session;
  expect(state.exerciseIndex).toBe(2);
  expect(state.entries.map(({ outcome }) => outcome?.pain)).toEqual([2, 2, undefined, undefined]);
});

it("resumes paused in the same set after the process dies", async () => {
  dispatchAll(await beginSession(), "start", "completeSet", "skipRest");
  const { session } = (await launchStore()).getSnapshot();
  expect(getCurrentStep(session).set).toBe(2);
  expect(session.state.stage.run.pausedAt).not.toBeNull();
});

it("resumes at the tempo that the exercise started with", async () => {
  const store = await beginSession();
  store.dispatch({ type: "start", tempo: { durationMs: 900, isCyclic: true } });
  dispatchAll(store, "skipRest");
  const { session } = (await launchStore()).getSnapshot();
  expect(getCurrentStep(session)).toMatchObject({ phase: "cycle", durationMs: 900 });
});

it("replaces the log when pain 2 is changed to 3 after going back", async () => {
  const store = await beginSession();
  await logExercise(store, { pain: 2 });
  dispatchAll(store, "previous", "review");
  await saveRating(store, { pain: 3 });
  const [first, second] = listWrites("log");
  expect(second).toMatchObject({ id: first.id, body: { pain: 3, revision: 2 } });
});

it("queues one completed session when Finish is tapped twice", async () => {
  const store = await beginSession([{}]);
  await logExercise(store);
  await Promise.all([store.endSession(), store.endSession()]);
  await store.endSession();
  expect(writes.filter(({ body }) => body.status === "completed")).toHaveLength(1);
});

it("ends the session when Exit comes while a log is being saved", async () => {
  const store = await beginSession();
  await Promise.all([logExercise(store), store.endSession()]);
  expect(writes.map(({ kind, body }) => body.status ?? kind)).toEqual([
    "in_progress",
    "log",
    "partial",
  ]);
});

it("gives a commit its own result when the commit before it fails", async () => {
  const store = await beginSession();
  enqueueWrites.mockRejectedValueOnce(new Error("disk full"));
  const results = await Promise.allSettled([logExercise(store), store.endSession()]);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(writes.at(-1).body.status).toBe("partial");
});

it("keeps the draft when the queue cannot store it, and never reuses its revision", async () => {
  const store = await beginSession();
  enqueueWrites.mockRejectedValueOnce(new Error("disk full"));
  await expect(logExercise(store, { note: "Tight" })).rejects.toThrow("disk full");
  await (await launchStore()).saveLog();
  expect(listWrites("log")).toMatchObject([{ body: { note: "Tight", revision: 2 } }]);
});

it("saves a partial session with the exit's pain score", async () => {
  const store = await beginSession();
  dispatchAll(store, "start");
  await store.endSession(8);
  expect(writes.slice(1)).toMatchObject([
    { kind: "log", body: { completed: false, pain: 8 } },
    { kind: "session", body: { status: "partial" } },
  ]);
  expect(store.getSnapshot().session.state.stage.name).toBe("painNotice");
});

it("records nothing for a session that ends before anything was done", async () => {
  await (await beginSession()).endSession();
  expect(writes).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("ends a session abandoned for 12 hours as partial, at its last event", async () => {
  await logExercise(await beginSession());
  jest.advanceTimersByTime(12 * HOUR_MS);
  await (await launchStore()).endAbandonedSession();
  expect(writes.at(-1).body).toMatchObject({
    status: "partial",
    endedAt: "2027-03-01T09:00:00.000Z",
  });
});

it("completes a session on a Finish that comes 13 hours late", async () => {
  const store = await beginSession([{}]);
  await logExercise(store);
  jest.advanceTimersByTime(13 * HOUR_MS);
  await store.endSession();
  expect(writes.at(-1).body.status).toBe("completed");
});

it("keeps its own program version when a new one is assigned", async () => {
  const store = await beginSession();
  await store.beginSession(buildSessionProgram([{}], { id: "program-2" }), MONDAY);
  await logExercise(store);
  expect(writes[0].body.programId).toBe("program-1");
});

it("reports an unreadable stored session and loads without it", async () => {
  await AsyncStorage.setItem("account:user-1:session:state", "{");
  expect((await launchStore()).getSnapshot()).toEqual({ isLoaded: true, session: null });
  expect(reportError).toHaveBeenCalledTimes(1);
});
