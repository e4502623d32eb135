import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "../../../components/BottomSheet";
import { OptionCard } from "../../../components/OptionCard";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { Spacing } from "../../../constants/theme";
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
      <View role="radiogroup" accessibilityLabel={title} style={styles.options}>
        {SESSION_COUNTS.map((count) => (
          <OptionCard
            key={count}
            title={formatFrequency(count)}
            selected={count === editor.values.sessionsPerDay}
            onPress={() => {
              editor.form.setValue("sessionsPerDay", count);
              setOverlay(null);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: Spacing.sm },
});
