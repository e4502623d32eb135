import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScoreKind } from "../../constants/scores";
import { formatDate } from "../../lib/dateFormat";
import { formatScores } from "../../lib/outcomeFormat";
import type { Write } from "../../lib/writes";
import { ListRow } from "../ListRow";

function formatInput(
  scores: Partial<Record<ScoreKind, number | null>>,
  note: string | null,
): string | undefined {
  return [formatScores(scores), note].filter(Boolean).join("\n") || undefined;
}

/** Shows what the patient entered in a queued write. */
export function WriteRow({ write }: { write: Write }): ReactElement {
  const { t } = useTranslation("sync");
  switch (write.kind) {
    case "session": {
      const date = formatDate(write.body.scheduledDate);
      return <ListRow title={t("refused.session", { date })} subtitle={write.programName} />;
    }
    case "log": {
      const { rpe, pain, note } = write.body;
      const subtitle = formatInput({ effort: rpe, pain }, note);
      return <ListRow title={write.prescription.exerciseName} subtitle={subtitle} />;
    }
    case "journal": {
      const { pain, fatigue, mood, notes } = write.body;
      const subtitle = formatInput({ pain, fatigue, mood }, notes);
      return <ListRow title={t("refused.journal")} subtitle={subtitle} />;
    }
    case "journalDeletion":
      return <ListRow title={t("refused.journalDeletion")} />;
  }
}
