import { addHours, startOfMinute } from "date-fns";

import type { JournalEntry } from "../api/generated";
import type { Instant } from "./timeZones";
import type { Write } from "./writes";

export const JOURNAL_SCORE_KINDS = ["pain", "fatigue", "mood"] as const;

const EDIT_WINDOW_HOURS = 24;

/** Rounds down to the minute, so that a clock read once a minute never allows a late edit. */
export function getEditDeadline(entry: Pick<JournalEntry, "createdAt">): Date {
  return startOfMinute(addHours(entry.createdAt, EDIT_WINDOW_HOURS));
}

export function isEntryEditable(entry: Pick<JournalEntry, "createdAt">, now: Instant): boolean {
  return new Date(now) < getEditDeadline(entry);
}

/** Applies the queued `writes` to the server's `entries`, and sorts the result newest first. */
export function mergeJournalEntries(
  patientId: string,
  entries: readonly JournalEntry[],
  writes: readonly Write[],
): JournalEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const write of writes) {
    if (write.kind === "journalDeletion") entriesById.delete(write.id);
    if (
      write.kind === "journal" &&
      write.body.revision >= (entriesById.get(write.id)?.revision ?? 0)
    ) {
      entriesById.set(write.id, { id: write.id, patientId, ...write.body });
    }
  }
  return [...entriesById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
