import { act, fireEvent, screen } from "@testing-library/react-native";

import { JournalScreen } from "../../../screens/patient/journal/JournalScreen";
import { buildJournalEntry, buildPage } from "../../support/historyBuilders";
import { mockApi } from "../../support/mockApi";
import { renderScreen, setOnline } from "../../support/render";
import { resumeAppAt, startTestsAt } from "../../support/systemTime";

const JOURNAL_URL = /\/patients\/patient-1\/journal/;
const EARLIER_ENTRY = buildJournalEntry({
  id: "entry-0",
  notes: "Slept badly",
  createdAt: "2027-03-02T20:00:00Z",
});

startTestsAt("2027-03-05T12:00:00Z");

test("lists entries newest first", async () => {
  mockApi.onGet(JOURNAL_URL).reply(200, buildPage([EARLIER_ENTRY, buildJournalEntry()]));
  await renderScreen(JournalScreen);

  const headings = await screen.findAllByText(/, \d\d:\d\d$/);
  expect(headings[0]).toHaveTextContent("Today, 08:00");
  expect(headings[1]).toHaveTextContent("Tue 2 Mar, 20:00");
});

test("opens a recent entry for editing", async () => {
  mockApi.onGet(JOURNAL_URL).reply(200, buildPage([buildJournalEntry()]));
  const { getCurrentRoute } = await renderScreen(JournalScreen);

  await fireEvent.press(
    await screen.findByRole("button", { name: "Edit entry from Today, 08:00" }),
  );

  expect(getCurrentRoute()).toEqual({ name: "JournalEntry", params: { entryId: "entry-1" } });
});

test("removes Edit when the entry is 24 hours old", async () => {
  mockApi.onGet(JOURNAL_URL).reply(200, buildPage([buildJournalEntry()]));
  await renderScreen(JournalScreen);
  await screen.findByRole("button", { name: /^Edit entry/ });

  await resumeAppAt("2027-03-06T08:00:00Z");

  expect(screen.queryByRole("button", { name: /^Edit entry/ })).toBeNull();
});

test("loads earlier pages until they cover the chart's range", async () => {
  const firstPage = buildPage([buildJournalEntry(), buildJournalEntry({ id: "entry-2" })], "next");
  mockApi
    .onGet(JOURNAL_URL)
    .reply(({ params }) => [
      200,
      params.cursor === "next" ? buildPage([EARLIER_ENTRY]) : firstPage,
    ]);
  await renderScreen(JournalScreen);

  expect(await screen.findByText("Slept badly")).toBeOnTheScreen();
});

test("invites a first entry when the journal is empty", async () => {
  mockApi.onGet(JOURNAL_URL).reply(200, buildPage([]));
  await renderScreen(JournalScreen);

  expect(await screen.findByRole("heading", { name: "How are you feeling?" })).toBeOnTheScreen();
});

test("offers a new entry offline with nothing cached", async () => {
  await setOnline(false);
  const { getCurrentRoute } = await renderScreen(JournalScreen);

  await fireEvent.press(screen.getByRole("button", { name: "New entry" }));

  expect(getCurrentRoute().name).toBe("JournalEntry");
});

test("warns above the cached entries when a refresh fails", async () => {
  mockApi.onGet(JOURNAL_URL).replyOnce(200, buildPage([buildJournalEntry()]));
  const { queryClient } = await renderScreen(JournalScreen);
  await screen.findByText("Stiff after the walk");

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText("Stiff after the walk")).toBeOnTheScreen();
});
