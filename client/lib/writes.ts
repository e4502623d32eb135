import { z } from "zod";

import { bodySideSchema } from "./dose";

export const MAX_LOG_NOTE_LENGTH = 2000;

export const SKIP_REASONS = [
  "pain",
  "too_hard",
  "no_time",
  "no_equipment",
  "unsure",
  "other",
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export const sessionStatusSchema = z.enum(["in_progress", "partial", "completed"]);

/** What the patient reports for one exercise. A score that was not given is null. */
export const outcomeSchema = z.object({
  completed: z.boolean(),
  rpe: z.int().nullable(),
  pain: z.int().nullable(),
  note: z.string().nullable(),
  skipReason: z.enum(SKIP_REASONS).nullable(),
});

/** The session's totals as of a write, so that progress is right before the write is sent. */
const summarySchema = z.object({
  id: z.string(),
  programId: z.string(),
  scheduledDate: z.string(),
  status: sessionStatusSchema,
  completedCount: z.int(),
  exerciseCount: z.int(),
  pain: z.int().nullable(),
  rpe: z.number().nullable(),
});

// In each write, `body` is the request. The other fields let lists show the record offline.

const sessionWriteSchema = z.object({
  kind: z.literal("session"),
  id: z.string(),
  body: z.object({
    programId: z.string(),
    scheduledDate: z.string(),
    startedAt: z.string(),
    endedAt: z.string().nullable(),
    status: sessionStatusSchema,
  }),
  summary: summarySchema,
  programName: z.string(),
  programVersion: z.int(),
});

const logWriteSchema = z.object({
  kind: z.literal("log"),
  id: z.string(),
  body: outcomeSchema.extend({
    sessionId: z.string(),
    prescriptionId: z.string(),
    revision: z.int(),
    loggedAt: z.string(),
  }),
  summary: summarySchema,
  prescription: z.object({
    prescriptionKey: z.string(),
    order: z.int(),
    exerciseId: z.string(),
    exerciseName: z.string(),
    sets: z.int(),
    reps: z.int(),
    holdSeconds: z.int(),
    bodySide: bodySideSchema.nullable(),
  }),
});

const journalWriteSchema = z.object({
  kind: z.literal("journal"),
  id: z.string(),
  body: z.object({
    revision: z.int(),
    pain: z.int(),
    fatigue: z.int(),
    mood: z.int(),
    notes: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
  }),
});

const journalDeletionWriteSchema = z.object({
  kind: z.literal("journalDeletion"),
  id: z.string(),
  deletedAt: z.string(),
});

export const writeSchema = z.discriminatedUnion("kind", [
  sessionWriteSchema,
  logWriteSchema,
  journalWriteSchema,
  journalDeletionWriteSchema,
]);

export type Outcome = z.infer<typeof outcomeSchema>;
export type SessionWrite = z.infer<typeof sessionWriteSchema>;
export type LogWrite = z.infer<typeof logWriteSchema>;
export type Write = z.infer<typeof writeSchema>;

export type SyncState = "sent" | "pending" | "refused";

/** The id of the session or journal entry that `write` belongs to. */
export function getParentRecordId(write: Write): string {
  return write.kind === "log" ? write.body.sessionId : write.id;
}

export function isWriteOfRecord(write: Write, recordId: string): boolean {
  return write.id === recordId || getParentRecordId(write) === recordId;
}
