import { listEssentialKeys } from "../../api/essentialKeys";
import { programKeys } from "../../api/programs";
import { progressKeys } from "../../api/progress";
import { createQueryClient } from "../../api/queryClient";
import { createQueryCacheStore, MAX_CACHE_LENGTH } from "../../services/queryCacheStore";
import { buildUser } from "../support/builders";
import { createFakeServices } from "../support/fakeServices";

let services;

async function launchApp(userId = "patient-1") {
  const queryClient = createQueryClient(services.crashReporter);
  const store = createQueryCacheStore(
    queryClient,
    userId,
    services,
    listEssentialKeys(buildUser({ id: userId })),
  );
  await store.restore();
  return { queryClient, store };
}

async function relaunchAndRead(queryKey, userId?) {
  return (await launchApp(userId)).queryClient.getQueryData(queryKey);
}

async function saveProgram() {
  const app = await launchApp();
  app.queryClient.setQueryData(["program"], "Knee");
  await app.store.save();
  return app;
}

beforeEach(() => {
  services = createFakeServices();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("restores data after a year offline", async () => {
  await saveProgram();
  jest.setSystemTime(Date.now() + 365 * 86_400_000);
  expect(await relaunchAndRead(["program"])).toBe("Knee");
});

test("never shows one account's data to another", async () => {
  await saveProgram();
  expect(await relaunchAndRead(["program"], "patient-2")).toBeUndefined();
});

test("keeps data whose latest refetch failed", async () => {
  const { queryClient, store } = await saveProgram();
  await queryClient.prefetchQuery({
    queryKey: ["program"],
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
  });
  await store.save();
  expect((await launchApp()).queryClient.getQueryState(["program"])).toMatchObject({
    data: "Knee",
    status: "success",
  });
});

test("leaves out queries that opt out", async () => {
  const { queryClient, store } = await launchApp();
  await queryClient.fetchQuery({
    queryKey: ["figure"],
    queryFn: () => "frames",
    meta: { persist: false },
  });
  await store.save();
  expect(await relaunchAndRead(["figure"])).toBeUndefined();
});

test("evicts the oldest data beyond the size limit", async () => {
  const { queryClient, store } = await launchApp();
  const text = "x".repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(["old"], text, { updatedAt: 1 });
  queryClient.setQueryData(["new"], text, { updatedAt: 2 });
  await store.save();
  const restoredQueries = (await launchApp()).queryClient.getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([["new"]]);
});

test("never evicts the patient's program or progress for newer data", async () => {
  const { queryClient, store } = await launchApp();
  const expectedKeys = [programKeys.active("patient-1"), progressKeys.detail("patient-1")];
  for (const queryKey of expectedKeys) {
    queryClient.setQueryData(queryKey, "x".repeat(MAX_CACHE_LENGTH * 0.2), { updatedAt: 1 });
  }
  queryClient.setQueryData(["history"], "x".repeat(MAX_CACHE_LENGTH * 0.9), { updatedAt: 2 });
  await store.save();
  const restoredQueries = (await launchApp()).queryClient.getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual(expectedKeys);
});

test("reports a corrupt file and starts empty", async () => {
  await saveProgram();
  services.files.readText.mockResolvedValueOnce("{truncated");
  const warnings = ["error", "warn"].map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  expect(await relaunchAndRead(["program"])).toBeUndefined();
  warnings.forEach((spy) => spy.mockRestore());
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    expect.anything(),
    "restoreQueryCache",
  );
});

test("saves a burst of changes once, and nothing after it is stopped", async () => {
  const { queryClient, store } = await launchApp();
  const stopSaving = store.startSaving();
  queryClient.setQueryData(["first"], 1);
  queryClient.setQueryData(["second"], 2);
  await jest.runAllTimersAsync();
  stopSaving();
  await store.save();
  expect(services.files.writeText).toHaveBeenCalledTimes(1);
});
