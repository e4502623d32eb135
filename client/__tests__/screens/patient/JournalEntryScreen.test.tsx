import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { use } from "react";
import { Text } from "react-native";

import { journalKeys } from "../../../api/journal";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { ToastStateContext } from "../../../context/ToastContext";
import { JournalScreen } from "../../../screens/patient/journal/JournalScreen";
import { JournalEntryScreen } from "../../../screens/patient/journalEntry/JournalEntryScreen";
import { readJournalDraft } from "../../../services/journalDraftStore";
import { fillFields, pressButton } from "../../support/formActions";
import { buildJournalEntry, buildPage } from "../../support/historyBuilders";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderScreen, setOnline } from "../../support/render";
import { resumeAppAt, startTestsAt } from "../../support/systemTime";

startTestsAt("2027-03-05T12:00:00Z");

beforeEach(() => {
  mockApi.onGet(/\/journal/).reply(200, buildPage([]));
  mockApi.onPut(/\/journal\//).reply(({ url, data }) => {
    const entry = buildJournalEntry({ id: url.split("/").at(-1), ...JSON.parse(data) });
    return [200, { entry, clinicianNotified: entry.pain >= 7 }];
  });
});

async function enterScores(pain = 1) {
  for (let step = 0; step < pain; step += 1) await pressButton("Increase pain");
  await pressButton("Decrease fatigue");
  await pressButton("Increase mood");
}

function renderEditForm(entry = buildJournalEntry()) {
  return renderScreen(JournalEntryScreen, {
    params: { entryId: "entry-1" },
    prepareQueryClient: (queryClient) =>
      queryClient.setQueryData(journalKeys.list("patient-1"), {
        pages: [buildPage([entry])],
        pageParams: [null],
      }),
  });
}

async function waitForSavedEntry() {
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  const [{ url, data }] = mockApi.history.put;
  return { id: url.split("/").at(-1), ...JSON.parse(data) };
}

test("saves the scores and the trimmed notes, then closes", async () => {
  const { getCurrentRoute } = await renderScreen(JournalEntryScreen);
  await enterScores();
  await fireEvent.changeText(screen.getByLabelText("Notes (optional)"), "  Walked to the shop ");
  await pressButton("Save entry");

  expect(await waitForSavedEntry()).toMatchObject({
    revision: 1,
    pain: 1,
    fatigue: 0,
    mood: 1,
    notes: "Walked to the shop",
  });
  await waitFor(() => expect(getCurrentRoute().name).toBe("PreviousScreen"));
});

test("names the scores that are still unset", async () => {
  await renderScreen(JournalEntryScreen);
  await pressButton("Increase pain");
  await pressButton("Save entry");

  expect(await screen.findByText("Still to score: fatigue, mood")).toBeOnTheScreen();
  expect(mockApi.history.put).toHaveLength(0);
});

test("states the limit for notes that are too long", async () => {
  await renderScreen(JournalEntryScreen);
  await enterScores();
  await fireEvent.changeText(screen.getByLabelText("Notes (optional)"), "a".repeat(5001));
  await pressButton("Save entry");

  expect(await screen.findByText("Notes can be up to 5000 characters")).toBeOnTheScreen();
});

test("keeps the input when the phone cannot store the entry", async () => {
  await renderScreen(JournalEntryScreen);
  await enterScores();
  await fireEvent.changeText(screen.getByLabelText("Notes (optional)"), "Sore today");
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("storage is full"));
  await pressButton("Save entry");

  expect(await screen.findByText("Couldn't save, retry")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Sore today")).toBeOnTheScreen();
});

test("keeps a refused entry in the journal after a restart", async () => {
  mockApi.onPut(/\/journal\//).reply(...buildErrorReply(422, "validation_failed"));
  const { unmount } = await renderScreen(JournalEntryScreen);
  await enterScores();
  await fireEvent.changeText(screen.getByLabelText("Notes (optional)"), "Sore today");
  await pressButton("Save entry");
  await waitForSavedEntry();
  await unmount();

  await renderScreen(JournalScreen);

  expect(await screen.findByText("Couldn't save, retry")).toBeOnTheScreen();
  expect(screen.getByText("Sore today")).toBeOnTheScreen();
});

test.each([true, false])(
  "shows the emergency notice after high pain (online: %s)",
  async (isOnline) => {
    await setOnline(isOnline);
    await renderScreen(JournalEntryScreen);
    await enterScores(7);
    await pressButton("Save entry");

    expect(await screen.findByText(/emergency number/)).toBeOnTheScreen();
  },
);

test("asks before discarding input", async () => {
  const { goBack } = await renderScreen(JournalEntryScreen);
  await pressButton("Increase pain");

  await goBack();

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("saves an edit as the next revision with the original creation time", async () => {
  await renderEditForm();
  await pressButton("Increase pain");
  await pressButton("Save changes");

  expect(await waitForSavedEntry()).toMatchObject({
    id: "entry-1",
    revision: 2,
    pain: 4,
    createdAt: "2027-03-05T08:00:00.000Z",
  });
});

test("saves the input as a new entry when the edit window closes during the edit", async () => {
  await renderEditForm();
  await pressButton("Increase pain");

  await resumeAppAt("2027-03-06T09:00:00Z");
  await pressButton("Save as a new entry");

  const savedEntry = await waitForSavedEntry();
  expect(savedEntry).toMatchObject({ revision: 1, pain: 4, notes: "Stiff after the walk" });
  expect(savedEntry.id).not.toBe("entry-1");
});

test("deletes an entry after confirmation, then closes", async () => {
  mockApi.onDelete(/\/journal\/entry-1/).reply(204);
  const { getCurrentRoute } = await renderEditForm();

  await pressButton("Delete entry");
  await pressButton("Delete");

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  await waitFor(() => expect(getCurrentRoute().name).toBe("PreviousScreen"));
});

test("counts an emoji in the notes as one character", async () => {
  const notes = "🙂".repeat(5000);
  await renderScreen(JournalEntryScreen);
  await enterScores();
  await fillFields({ "Notes (optional)": notes });
  await pressButton("Save entry");

  expect(await waitForSavedEntry()).toMatchObject({ notes });
});

describe("the toast after a save", () => {
  const REFUSAL = buildErrorReply(422, "validation_failed");

  function CurrentToast() {
    return <Text>{use(ToastStateContext)?.message}</Text>;
  }

  async function saveEntry() {
    const harness = await renderScreen(JournalEntryScreen, {
      overlay: (
        <>
          <RefusedWritesBanner />
          <CurrentToast />
        </>
      ),
    });
    await enterScores();
    await pressButton("Save entry");
    await waitFor(() => expect(harness.getCurrentRoute().name).toBe("PreviousScreen"));
    return harness;
  }

  test("is absent when the server refuses the entry at once", async () => {
    mockApi.onPut(/\/journal\//).reply(...REFUSAL);
    await saveEntry();

    await screen.findByText("Couldn't save, retry");
    expect(screen.queryByText("Entry saved")).toBeNull();
  });

  test("is dismissed by a refusal that arrives after the form has closed", async () => {
    let sendReply;
    const reply = new Promise((resolve) => (sendReply = resolve));
    mockApi.onPut(/\/journal\//).reply(() => reply);
    await saveEntry();
    expect(screen.getByText("Entry saved")).toBeOnTheScreen();

    sendReply(REFUSAL);

    await screen.findByText("Couldn't save, retry");
    expect(screen.queryByText("Entry saved")).toBeNull();
  });

  test("is absent while an earlier entry is refused", async () => {
    mockApi.onPut(/\/journal\//).reply(...REFUSAL);
    const { unmount } = await saveEntry();
    await screen.findByText("Couldn't save, retry");
    await unmount();

    mockApi.onPut(/\/journal\//).networkError();
    await saveEntry();

    expect(screen.queryByText("Entry saved")).toBeNull();
  });
});

describe("an unfinished entry", () => {
  const NOTES = "Très raide 😣 ";

  async function interruptEntry() {
    const { unmount } = await renderScreen(JournalEntryScreen);
    await enterScores(2);
    await fillFields({ "Notes (optional)": NOTES });
    await unmount();
  }

  async function restoreEntry() {
    await interruptEntry();
    const harness = await renderScreen(JournalEntryScreen);
    await screen.findByDisplayValue(/Très raide/);
    return harness;
  }

  test("is restored after a restart, and saves as it was entered", async () => {
    await restoreEntry();
    await pressButton("Save entry");

    expect(await waitForSavedEntry()).toMatchObject({ pain: 2, fatigue: 0, notes: NOTES.trim() });
  });

  test("states its age, which restoring it does not change", async () => {
    await interruptEntry();
    await resumeAppAt("2027-03-06T15:00:00Z");
    await renderScreen(JournalEntryScreen);

    expect(await screen.findByText(/^Last changed yesterday/)).toBeOnTheScreen();
    expect((await readJournalDraft("patient-1")).updatedAt).toMatch(/^2027-03-05/);
  });

  test("is removed once saved", async () => {
    await restoreEntry();
    await pressButton("Save entry");
    await waitForSavedEntry();

    expect(await readJournalDraft("patient-1")).toBeNull();
  });

  test("is removed once discarded", async () => {
    const { goBack } = await restoreEntry();
    await goBack();
    await pressButton("Discard");

    expect(await readJournalDraft("patient-1")).toBeNull();
  });

  test("is neither shown nor removed by an edit of another entry", async () => {
    await interruptEntry();
    await renderEditForm();
    await pressButton("Increase pain");
    await pressButton("Save changes");

    expect(await waitForSavedEntry()).toMatchObject({ notes: "Stiff after the walk" });
    expect((await readJournalDraft("patient-1")).values.notes).toBe(NOTES);
  });
});

describe("an unfinished edit", () => {
  const NOTES = "Better by the evening";
  const readDraft = () => readJournalDraft("patient-1", "entry-1");

  async function interruptEdit() {
    const { unmount } = await renderEditForm();
    await pressButton("Increase pain");
    await fillFields({ "Notes (optional)": NOTES });
    await unmount();
  }

  async function reopenEdit() {
    const harness = await renderEditForm();
    await screen.findByText("We kept your unsaved changes");
    return harness;
  }

  beforeEach(interruptEdit);

  test("is restored after a restart, and saves as the next revision", async () => {
    await reopenEdit();
    await pressButton("Save changes");

    expect(await waitForSavedEntry()).toMatchObject({
      id: "entry-1",
      revision: 2,
      pain: 4,
      notes: NOTES,
    });
  });

  test("saves as a new entry when the edit window closed before the restart", async () => {
    await resumeAppAt("2027-03-06T09:00:00Z");
    await reopenEdit();
    await pressButton("Save as a new entry");

    expect(await waitForSavedEntry()).toMatchObject({ revision: 1, pain: 4, notes: NOTES });
    expect(await readDraft()).toBeNull();
  });

  test("saves as a new entry when its entry has left the journal", async () => {
    await renderScreen(JournalEntryScreen, { params: { entryId: "entry-1" } });
    await screen.findByDisplayValue(NOTES);
    await pressButton("Save entry");

    expect(await waitForSavedEntry()).toMatchObject({ revision: 1, notes: NOTES });
    expect(await readDraft()).toBeNull();
  });

  test("is opened from the journal after the edit window has closed", async () => {
    await resumeAppAt("2027-03-06T09:00:00Z");
    const { getCurrentRoute } = await renderScreen(JournalScreen);
    await fireEvent.press(await screen.findByRole("button", { name: "Continue editing" }));

    expect(getCurrentRoute()).toEqual({ name: "JournalEntry", params: { entryId: "entry-1" } });
  });

  test("is not the draft of a new entry", async () => {
    expect(await readJournalDraft("patient-1")).toBeNull();
  });

  test("is removed once saved with high pain", async () => {
    await reopenEdit();
    for (let pain = 4; pain < 7; pain += 1) await pressButton("Increase pain");
    await pressButton("Save changes");
    await screen.findByText(/emergency number/);

    expect(await readDraft()).toBeNull();
  });

  test("is removed once discarded", async () => {
    const { goBack } = await reopenEdit();
    await goBack();
    await pressButton("Discard");

    expect(await readDraft()).toBeNull();
  });

  test("is removed once its changes are reverted", async () => {
    await reopenEdit();
    await pressButton("Decrease pain");
    await fillFields({ "Notes (optional)": "Stiff after the walk" });

    expect(await readDraft()).toBeNull();
  });

  test("is removed with its entry", async () => {
    mockApi.onDelete(/\/journal\/entry-1/).reply(204);
    await reopenEdit();
    await pressButton("Delete entry");
    await pressButton("Delete");

    await waitFor(async () => expect(await readDraft()).toBeNull());
  });

  test("is removed when the entry already holds its values", async () => {
    await renderEditForm(buildJournalEntry({ pain: 4, notes: NOTES }));

    await waitFor(async () => expect(await readDraft()).toBeNull());
    expect(screen.queryByText("We kept your unsaved changes")).toBeNull();
  });
});
