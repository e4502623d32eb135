import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { clamp } from "react-native-reanimated";

import { Fonts, Radius, Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useFontScale } from "../hooks/useFontScale";
import { announceMessage } from "../services/screenReader";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

/** Fits three digits. */
const DIGITS_WIDTH = 36;

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  accessibilityLabel?: string;
}

/** A row with an integer in `min..=max`, stepped or typed. Typed values are clamped. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  accessibilityLabel = label,
}: StepperProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const inputWidth = DIGITS_WIDTH * useFontScale() + Spacing.lg;
  // Holds incomplete input, such as an empty field, until the field loses focus.
  const [draftText, setDraftText] = useState<string | null>(null);

  function commitValue(nextValue: number): void {
    setDraftText(null);
    onChange(clamp(nextValue, min, max));
  }

  function stepValue(difference: number): void {
    commitValue(value + difference);
    // Focus stays on the button, which has no value for the screen reader to read.
    announceMessage(String(clamp(value + difference, min, max)));
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    if (digits === "" || Number(digits) < min) setDraftText(digits);
    else commitValue(Number(digits));
  }

  return (
    <View style={styles.stepper}>
      <Text>{label}</Text>
      <View style={styles.control}>
        <IconButton
          icon="minus"
          iconSize={20}
          accessibilityLabel={t("controls.decrease", { label: accessibilityLabel })}
          disabled={value <= min}
          onPress={() => stepValue(-step)}
        />
        <TextInput
          accessibilityLabel={accessibilityLabel}
          value={draftText ?? String(value)}
          inputMode="numeric"
          // The iOS number pad has no return key; this adds a Done button above it.
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={handleChangeText}
          onBlur={() => setDraftText(null)}
          style={[styles.input, { width: inputWidth, minWidth: inputWidth }]}
        />
        <IconButton
          icon="plus"
          iconSize={20}
          accessibilityLabel={t("controls.increase", { label: accessibilityLabel })}
          disabled={value >= max}
          onPress={() => stepValue(step)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // With large text, the control wraps under its label.
  stepper: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
  },
  control: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
  input: {
    flex: 0,
    minHeight: Size.touchTarget,
    fontFamily: Fonts.mono,
    fontSize: 18,
    textAlign: "center",
  },
}));
