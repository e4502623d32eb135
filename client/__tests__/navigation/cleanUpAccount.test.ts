import { cleanUpAccount } from "../../navigation/cleanUpAccount";
import { readJournalDraft, writeJournalDraft } from "../../services/journalDraftStore";
import { readMessageDraft, writeMessageDraft } from "../../services/messageDraftStore";
import { createFakeServices } from "../support/fakeServices";

const JOURNAL_DRAFT = {
  values: { pain: 2, fatigue: null, mood: null, notes: "Stiff" },
  updatedAt: "2027-03-05T12:00:00.000Z",
};

function endSignIn(role, reason) {
  return cleanUpAccount({ userId: "user-1", role, reason, services: createFakeServices() });
}

test.each([
  ["signOut", JOURNAL_DRAFT],
  ["expired", JOURNAL_DRAFT],
  ["deleted", null],
])("after reason %s, the journal draft is %j", async (reason, expected) => {
  await writeJournalDraft("user-1", undefined, JOURNAL_DRAFT);
  await endSignIn("patient", reason);
  expect(await readJournalDraft("user-1")).toEqual(expected);
});

test("another user cannot read a journal draft that sign-out kept", async () => {
  await writeJournalDraft("user-1", undefined, JOURNAL_DRAFT);
  await endSignIn("patient", "signOut");
  expect(await readJournalDraft("user-2")).toBeNull();
});

test.each([
  ["patient", "signOut", "Hello"],
  ["patient", "expired", "Hello"],
  ["patient", "deleted", ""],
  ["clinician", "signOut", ""],
  ["clinician", "expired", "Hello"],
])("for a %s after reason %s, the message draft is %j", async (role, reason, expected) => {
  await writeMessageDraft("user-1", "link-1", { text: "Hello" });
  await endSignIn(role, reason);
  expect(await readMessageDraft("user-1", "link-1")).toEqual({ text: expected });
});
