import type { ScoreKind } from "../../constants/scores";
import { i18n } from "../../locales/i18n";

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
