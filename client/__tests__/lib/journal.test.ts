import { isEntryEditable, mergeJournalEntries } from "../../lib/journal";
import { buildJournalEntry } from "../support/historyBuilders";

function buildWrite(overrides) {
  const { id, ...body } = buildJournalEntry(overrides);
  return { kind: "journal", id, body };
}

test.each([
  ["2027-03-06T07:59:59Z", true],
  ["2027-03-06T08:00:00Z", false],
])("an entry from 08:00 the day before is editable at %s: %s", (now, expected) => {
  expect(isEntryEditable(buildJournalEntry(), now)).toBe(expected);
});

test("closes the edit window at the start of its last minute", () => {
  const entry = buildJournalEntry({ createdAt: "2027-03-05T08:00:30Z" });
  expect(isEntryEditable(entry, "2027-03-06T08:00:00Z")).toBe(false);
});

test("sorts a queued entry among the server's entries, newest first", () => {
  const entries = [
    buildJournalEntry(),
    buildJournalEntry({ id: "oldest", createdAt: "2027-03-01T08:00:00Z" }),
  ];
  const write = buildWrite({ id: "queued", createdAt: "2027-03-03T08:00:00Z" });
  expect(mergeJournalEntries("patient-1", entries, [write]).map(({ id }) => id)).toEqual([
    "entry-1",
    "queued",
    "oldest",
  ]);
});

test("shows a queued edit instead of the server's entry", () => {
  const entries = mergeJournalEntries(
    "patient-1",
    [buildJournalEntry()],
    [buildWrite({ revision: 2, pain: 5 })],
  );
  expect(entries).toMatchObject([{ pain: 5 }]);
});

test("keeps the server's entry when its revision is newer than the queued one", () => {
  const entries = mergeJournalEntries(
    "patient-1",
    [buildJournalEntry({ revision: 3 })],
    [buildWrite({ revision: 2, pain: 5 })],
  );
  expect(entries).toMatchObject([{ pain: 3 }]);
});

test("hides an entry whose deletion is queued", () => {
  const deletion = { kind: "journalDeletion", id: "entry-1", deletedAt: "2027-03-05T09:00:00Z" };
  expect(mergeJournalEntries("patient-1", [buildJournalEntry()], [deletion])).toEqual([]);
});
