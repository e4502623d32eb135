import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../../../components/BottomSheet";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { formatFrequency } from "../../../lib/programFormat";
import { useBuilder } from "./BuilderContext";

const SESSION_COUNTS = Array.from(
  { length: PROGRAM_LIMITS.sessionsPerDay.max },
  (_, index) => index + 1,
);

export function FrequencySheet(): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, overlay, setOverlay } = useBuilder();
  const title = t("schedule.frequencyTitle");

  return (
    <BottomSheet visible={overlay === "frequency"} title={title} onClose={() => setOverlay(null)}>
      <ChipRow wrap role="radiogroup" accessibilityLabel={title}>
        {SESSION_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={formatFrequency(count)}
            selected={count === editor.values.sessionsPerDay}
            onPress={() => {
              editor.form.setValue("sessionsPerDay", count);
              setOverlay(null);
            }}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
}
