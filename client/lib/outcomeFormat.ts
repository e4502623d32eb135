import type { ScoreKind } from "../constants/scores";
import { i18n } from "../locales/i18n";
import type { SkipReason } from "./writes";

/** The score, or a dash when it was not given. */
export function formatScore(score: number | null | undefined): string {
  return String(score ?? i18n.t("common:noValue"));
}

/** "Effort 4 · Pain 2", without the scores that were not given. */
export function formatScores(scores: Partial<Record<ScoreKind, number | null>>): string {
  return (Object.keys(scores) as ScoreKind[])
    .filter((kind) => typeof scores[kind] === "number")
    .map((kind) =>
      i18n.t("common:scores.namedValue", {
        name: i18n.t(`common:scores.${kind}.name`),
        value: scores[kind],
      }),
    )
    .join(" · ");
}

/** "Skipped · It hurts", or "Skipped" when no reason was given. */
export function formatSkip(skipReason: SkipReason | null): string {
  return skipReason
    ? i18n.t("progress:session.skippedWithReason", {
        reason: i18n.t(`session:skip.reasons.${skipReason}`),
      })
    : i18n.t("progress:session.skipped");
}
