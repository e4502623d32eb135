// The phone's storage as each release wrote it. Every later release must read it, so a fixture is
// never edited or removed.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { createQueryClient } from "../api/queryClient";
import { useJournal } from "../api/journal";
import { useSessionHistory } from "../api/sessions";
import { useQueuedWrites } from "../hooks/useQueue";
import { getCurrentStep } from "../lib/session/activeSession";
import { TodayScreen } from "../screens/patient/today/TodayScreen";
import { readCredentials } from "../services/credentialStore";
import { readMessageDraft } from "../services/messageDraftStore";
import { getProgramDraftKey, readProgramDraft } from "../services/programDraftStore";
import { createQueryCacheStore } from "../services/queryCacheStore";
import { createQueueStorage } from "../services/queue/queueStorage";
import { createSessionStorage } from "../services/session/sessionStorage";
import fixture from "./fixtures/releases/1.0.0.json";
import { createFakeServices } from "./support/fakeServices";
import { mockApi } from "./support/mockApi";
import { renderHookWithProviders, renderScreen } from "./support/render";
import { mockRecordRoutes } from "./support/sessionRoutes";
import { startTestsAt } from "./support/systemTime";

const { patientId, clinicianId, conversationId } = fixture;

/** Opens the stored profile and query cache as a launch does, and returns the render options. */
async function restoreAccount() {
  const services = createFakeServices();
  await services.tokenStorage.write("token");
  for (const [name, text] of Object.entries(fixture.files))
    await services.files.writeText(name, text);
  const { user } = await readCredentials(services.tokenStorage);
  const restoredClient = createQueryClient(services.crashReporter);
  await createQueryCacheStore(restoredClient, patientId, services).restore();
  const prepareQueryClient = (queryClient) =>
    restoredClient.getQueriesData({}).forEach(([key, data]) => queryClient.setQueryData(key, data));
  return { user, services, prepareQueryClient };
}

describe("the storage of release 1.0.0", () => {
  startTestsAt(fixture.time);
  beforeEach(() => AsyncStorage.multiSet(Object.entries(fixture.asyncStorage)));

  it("keeps the patient signed in", async () => {
    expect((await restoreAccount()).user).toMatchObject({
      id: patientId,
      displayName: "Helen Brandt",
    });
  });

  it("yields every queued and refused write, in order", async () => {
    const { items, readErrors } = await createQueueStorage(patientId).loadItems();

    expect(readErrors).toEqual([]);
    expect(items.map(({ status, write }) => [status, write.kind])).toEqual([
      ["refused", "journal"],
      ["pending", "journal"],
      ["pending", "journalDeletion"],
      ["pending", "session"],
      ["pending", "log"],
    ]);
  });

  it("sends the pending writes and keeps the refused one", async () => {
    const options = await restoreAccount();
    mockRecordRoutes(options.user);
    mockApi.onDelete(/\/journal\//).reply(204);

    const { result } = await renderHookWithProviders(useQueuedWrites, options);

    await waitFor(() =>
      expect(result.current).toMatchObject([{ body: { notes: "Swollen after the stairs" } }]),
    );
    expect(mockApi.history.delete).toHaveLength(1);
    expect(mockApi.history.put.map(({ data }) => JSON.parse(data))).toMatchObject([
      { notes: "Slept through the night 🙂" },
      { status: "in_progress", scheduledDate: "2027-01-11" },
      { completed: false, pain: 5, note: "Pulls at the scar", skipReason: "pain" },
    ]);
  });

  it("yields the session in progress at its step", async () => {
    const session = await createSessionStorage(patientId).loadSession();

    expect(session.state).toMatchObject({ exerciseIndex: 1, stage: { name: "run" } });
    expect(session.state.entries[0].outcome.pain).toBe(5);
    expect(getCurrentStep(session)).not.toBeNull();
  });

  it("yields the builder draft", async () => {
    const draft = await readProgramDraft(getProgramDraftKey(clinicianId, patientId, "edit"));

    expect(draft).toMatchObject({
      values: { name: "Knee recovery, stage 2" },
      base: { version: 1 },
    });
    expect(draft.values.prescriptions).toHaveLength(3);
  });

  it("yields the message draft", async () => {
    expect(await readMessageDraft(patientId, conversationId)).toEqual({
      text: "Can I use a pillow?",
    });
  });

  it("shows Today from the query cache with no server", async () => {
    mockApi.onAny().networkError();

    await renderScreen(TodayScreen, await restoreAccount());

    expect(await screen.findByRole("button", { name: "Resume session" })).toBeOnTheScreen();
    expect(screen.getByText("3 × 10, hold 30 s")).toBeOnTheScreen();
  });

  it("merges the cached histories with the unsent records", async () => {
    mockApi.onAny().networkError();
    const useHistories = () => ({
      notes: useJournal(patientId).entries?.map(({ notes }) => notes),
      dates: useSessionHistory(patientId).sessions?.map(({ scheduledDate }) => scheduledDate),
    });

    const { result } = await renderHookWithProviders(useHistories, await restoreAccount());

    await waitFor(() =>
      expect(result.current).toEqual({
        notes: ["Slept through the night 🙂", "Swollen after the stairs", "Stiff in the morning"],
        dates: ["2027-01-11", "2027-01-08"],
      }),
    );
  });
});
