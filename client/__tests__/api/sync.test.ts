import { QueryClient } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { progressKeys, useProgressQuery } from "../../api/progress";
import { sessionKeys, useSessionHistory } from "../../api/sessions";
import { classifyFailure, createWriteSender } from "../../api/sync";
import { useQueue, useSyncState } from "../../hooks/useQueue";
import { useUnsentRecordCount } from "../../hooks/useUnsentRecordCount";
import { createNetworkError, parseErrorResponse } from "../../lib/apiError";
import { buildLogWrite, buildSessionWrite } from "../../lib/session/sessionWrites";
import { buildFinishedSessionWrite } from "../support/adherenceFacts";
import { buildUser } from "../support/builders";
import { buildPage, buildSession } from "../support/historyBuilders";
import { mockApi } from "../support/mockApi";
import { renderHookWithProviders, setOnline } from "../support/render";
import { buildActiveSession, buildLogEvent } from "../support/sessionBuilders";
import { mockRecordRoutes } from "../support/sessionRoutes";
import { buildJournalWrite } from "../support/writeBuilders";

const user = buildUser();
const session = buildActiveSession(undefined, [buildLogEvent()]);
const SESSION_WRITE = buildSessionWrite(session);
const EMPTY_PROGRESS = { schedules: [], sessions: [] };

it.each([
  [408, "retry"],
  [429, "retry"],
  [503, "retry"],
  [404, "refused"],
  [422, "refused"],
])("classifies status %i as %s", (status, expected) => {
  expect(classifyFailure(parseErrorResponse(status))).toBe(expected);
});

it("pauses when the server refuses the token", () => {
  const error = parseErrorResponse(401, { code: "unauthenticated", message: "expired" });
  expect(classifyFailure(error)).toBe("pause");
});

it("retries a 401 that does not come from the server", () => {
  expect(classifyFailure(parseErrorResponse(401, "<html>"))).toBe("retry");
});

it("retries a request that got no response", () => {
  expect(classifyFailure(createNetworkError())).toBe("retry");
});

it.each([
  ["session", SESSION_WRITE],
  ["log", buildLogWrite(session, 0)],
  ["journal entry", buildJournalWrite("entry-1")],
  ["deletion", { kind: "journalDeletion", id: "entry-1", deletedAt: "2027-03-01T09:00:00Z" }],
])("retries a %s that a maintenance page answers with 200", async (_name, write) => {
  mockApi.onAny().reply(200, "<h1>Back soon</h1>");
  const { sendWrite } = createWriteSender(new QueryClient(), user.id);
  expect(await sendWrite(write, new AbortController().signal)).toBe("retry");
});

it("keeps a session in every render, though a fetch older than its upload is in flight", async () => {
  const olderFetch = Promise.withResolvers();
  mockRecordRoutes(user);
  mockApi.onGet(/progress$/).replyOnce(200, EMPTY_PROGRESS);
  mockApi.onGet(/progress$/).replyOnce(() => olderFetch.promise);
  mockApi.onGet(/progress$/).reply(200, { schedules: [], sessions: [SESSION_WRITE.summary] });
  const sessionCounts = [];
  const { result } = await renderHookWithProviders(
    () => {
      const { data, refetch, isFetching } = useProgressQuery(user.id);
      sessionCounts.push(data?.sessions.length);
      return { refetch, isFetching, queue: useQueue(), state: useSyncState(SESSION_WRITE.id) };
    },
    { user },
  );
  await waitFor(() => expect(sessionCounts).toContain(0));

  await act(async () => void result.current.refetch());
  await act(() => result.current.queue.enqueue(SESSION_WRITE));
  await waitFor(() => expect(result.current.state).toBe("sent"));
  await act(async () => olderFetch.resolve([200, EMPTY_PROGRESS]));
  await waitFor(() => expect(result.current.isFetching).toBe(false));

  expect(new Set(sessionCounts.slice(sessionCounts.indexOf(1)))).toEqual(new Set([1]));
});

it("counts a session with its logs as one unsent record, and uploads on reconnect", async () => {
  mockApi.onPut().networkError();
  const { result } = await renderHookWithProviders(
    () => ({ queue: useQueue(), count: useUnsentRecordCount() }),
    { user },
  );
  await setOnline(false);
  const writes = [SESSION_WRITE, buildLogWrite(session, 0), buildJournalWrite("entry-1")];
  await act(() => result.current.queue.enqueue(...writes));
  expect(result.current.count).toBe(2);

  mockApi.reset();
  mockRecordRoutes(user);
  await setOnline(true);
  await waitFor(() => expect(result.current.count).toBe(0));
});

it("writes a confirmed record to the stored cache before it leaves the queue", async () => {
  const diskWrite = Promise.withResolvers();
  mockRecordRoutes(user);
  const { result, services } = await renderHookWithProviders(
    () => ({ queue: useQueue(), count: useUnsentRecordCount() }),
    {
      user,
      prepareQueryClient: (client) =>
        client.setQueryData(progressKeys.detail(user.id), EMPTY_PROGRESS),
    },
  );
  services.files.writeText.mockReturnValueOnce(diskWrite.promise);

  await act(() => result.current.queue.enqueue(SESSION_WRITE));
  await waitFor(() => expect(services.files.writeText).toHaveBeenCalled());
  expect(services.files.writeText.mock.lastCall[1]).toContain(SESSION_WRITE.id);
  expect(result.current.count).toBe(1);

  await act(async () => diskWrite.resolve());
  await waitFor(() => expect(result.current.count).toBe(0));
});

it("caches a batch as each session's last state with its logs", async () => {
  mockRecordRoutes(user);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const historyKey = sessionKeys.history(user.id);
  const olderSession = buildSession("2027-02-26");
  queryClient.setQueryData(historyKey, { pages: [buildPage([olderSession])], pageParams: [null] });
  const logWrite = buildLogWrite(session, 0);
  const endWrite = { ...SESSION_WRITE, body: { ...SESSION_WRITE.body, status: "partial" } };

  const { sendWrite, cacheConfirmedWrites } = createWriteSender(queryClient, user.id);
  for (const write of [SESSION_WRITE, logWrite, endWrite]) {
    await sendWrite(write, new AbortController().signal);
  }
  await cacheConfirmedWrites();

  expect(queryClient.getQueryData(historyKey).pages[0].items).toMatchObject([
    olderSession,
    { id: SESSION_WRITE.id, status: "partial", logs: [{ id: logWrite.id }] },
  ]);
});

it("keeps the identity of a queued session when another write is queued", async () => {
  mockApi.onGet(/sessions/).reply(200, buildPage([]));
  mockApi.onPut().networkError();
  const { result } = await renderHookWithProviders(
    () => ({ queue: useQueue(), ...useSessionHistory(user.id) }),
    { user },
  );
  await waitFor(() => expect(result.current.sessions).toEqual([]));
  await act(() => result.current.queue.enqueue(buildFinishedSessionWrite("2027-03-03")));
  const [newestSession] = result.current.sessions;

  await act(() => result.current.queue.enqueue(buildFinishedSessionWrite("2027-03-01")));
  expect(result.current.sessions).toHaveLength(2);
  expect(result.current.sessions[0]).toBe(newestSession);
});
