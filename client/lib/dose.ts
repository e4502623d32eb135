import { z } from "zod";

import type { BodySide } from "../api/generated";
import { BODY_SIDES } from "../constants/exercises";
import { i18n } from "../locales/i18n";

export const bodySideSchema = z.enum(BODY_SIDES);

/** How much of one exercise is prescribed. `holdSeconds` applies to each repetition. */
export interface Dose {
  sets: number;
  reps: number;
  holdSeconds: number;
  bodySide?: BodySide | null;
  restSeconds?: number | null;
  resistance?: string | null;
}

/** "3 × 10, hold 30 s", or "3 × 10" when `holdSeconds` is 0. */
export function formatDose({ sets, reps, holdSeconds }: Dose): string {
  return holdSeconds > 0
    ? i18n.t("session:dose.withHold", { sets, reps, holdSeconds })
    : i18n.t("session:dose.plain", { sets, reps });
}

export function formatSide(bodySide: BodySide): string {
  return i18n.t(`session:dose.side.${bodySide}`);
}

/** The dose followed by its side and resistance: "3 × 10 · right · red band". */
export function formatDoseDetails(dose: Dose): string {
  const parts = [formatDose(dose), dose.bodySide && formatSide(dose.bodySide), dose.resistance];
  return parts.filter(Boolean).join(" · ");
}

/** The dose without symbols or abbreviations, for speech and screen readers. */
export function describeDose({ sets, reps, holdSeconds, bodySide, resistance }: Dose): string {
  const parts = [
    i18n.t("session:dose.spokenSets", { count: sets, reps }),
    holdSeconds > 0 && i18n.t("session:dose.spokenHold", { count: holdSeconds }),
    bodySide && i18n.t(`session:dose.spokenSide.${bodySide}`),
    resistance,
  ];
  return parts.filter(Boolean).join(", ");
}
