import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableScale } from "../../../components/PressableScale";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { Radius, Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { SKIP_REASONS, type SkipReason } from "../../../lib/writes";

interface SkipReasonsProps {
  value: SkipReason | null;
  onChange: (value: SkipReason | null) => void;
}

export function SkipReasons({ value, onChange }: SkipReasonsProps): ReactElement {
  const { t } = useTranslation("session");
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SectionLabel>{t("skip.reason")}</SectionLabel>
      <View role="radiogroup" accessibilityLabel={t("skip.reason")} style={styles.grid}>
        {SKIP_REASONS.map((reason) => {
          const label = t(`skip.reasons.${reason}`);
          const isSelected = reason === value;
          return (
            <PressableScale
              key={reason}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={label}
              haptic="selection"
              onPress={() => onChange(isSelected ? null : reason)}
              style={[
                styles.option,
                hasLargeText && styles.fullWidth,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="bodyStrong" align="center" color={isSelected ? "onPrimary" : "text"}>
                {label}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "center",
    minHeight: Size.sessionTouchTarget,
    padding: Spacing.sm,
    borderRadius: Radius.md,
    backgroundColor: colors.controlFill,
  },
  fullWidth: { flexBasis: "100%" },
  selected: { backgroundColor: colors.primary },
}));
