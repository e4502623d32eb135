import type { BodySide } from "../api/generated";
import { i18n } from "../locales/i18n";
import { formatSide, type Dose } from "./dose";
import { DEFAULT_REST_SECONDS } from "./exerciseTimeline";

export interface KeyedDose extends Dose {
  prescriptionKey: string;
  note?: string | null;
}

export type DoseChange =
  | { field: "sets" | "reps" | "holdSeconds" | "restSeconds"; from: number; to: number }
  | { field: "bodySide"; from: BodySide | null; to: BodySide | null }
  | { field: "resistance" | "note"; from: string | null; to: string | null };

export interface ProgramDiff<P extends KeyedDose = KeyedDose> {
  added: P[];
  removed: P[];
  changed: { prescription: P; changes: DoseChange[] }[];
}

function listChanges(previous: KeyedDose, next: KeyedDose): DoseChange[] {
  const candidates: DoseChange[] = [
    { field: "sets", from: previous.sets, to: next.sets },
    { field: "reps", from: previous.reps, to: next.reps },
    { field: "holdSeconds", from: previous.holdSeconds, to: next.holdSeconds },
    { field: "bodySide", from: previous.bodySide ?? null, to: next.bodySide ?? null },
    { field: "resistance", from: previous.resistance ?? null, to: next.resistance ?? null },
    {
      field: "restSeconds",
      from: previous.restSeconds ?? DEFAULT_REST_SECONDS,
      to: next.restSeconds ?? DEFAULT_REST_SECONDS,
    },
    { field: "note", from: previous.note ?? null, to: next.note ?? null },
  ];
  return candidates.filter(({ from, to }) => from !== to);
}

/** Compares two program versions by `prescriptionKey`. Order is not a change. */
export function diffPrescriptions<P extends KeyedDose>(
  previous: readonly P[],
  next: readonly P[],
): ProgramDiff<P> {
  const previousByKey = new Map(previous.map((item) => [item.prescriptionKey, item]));
  const nextKeys = new Set(next.map((item) => item.prescriptionKey));
  return {
    added: next.filter((item) => !previousByKey.has(item.prescriptionKey)),
    removed: previous.filter((item) => !nextKeys.has(item.prescriptionKey)),
    changed: next.flatMap((prescription) => {
      const earlier = previousByKey.get(prescription.prescriptionKey);
      const changes = earlier ? listChanges(earlier, prescription) : [];
      return changes.length > 0 ? [{ prescription, changes }] : [];
    }),
  };
}

function formatValues(change: DoseChange): { from: string | number; to: string | number } {
  const none = i18n.t("session:change.none");
  if (change.field === "bodySide") {
    return {
      from: change.from ? formatSide(change.from) : none,
      to: change.to ? formatSide(change.to) : none,
    };
  }
  return { from: change.from ?? none, to: change.to ?? none };
}

/** The form for a badge beside the dose: "10 → 12". */
export function formatChange(change: DoseChange): string {
  return i18n.t(`session:change.short.${change.field}`, formatValues(change));
}

/** The form that stands alone: "Reps 10 → 12". */
export function describeChange(change: DoseChange): string {
  return i18n.t(`session:change.long.${change.field}`, formatValues(change));
}
