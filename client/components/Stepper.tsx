import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { clamp } from "react-native-reanimated";

import { Fonts, Radius, Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useFontScale } from "../hooks/useFontScale";
import { announceMessage } from "../services/screenReader";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

const BUTTON_WIDTH = 36;
/** Fits three digits at the default text size. */
const INPUT_WIDTH = 33;

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An integer in `min..=max`, changed with two buttons or typed. Typed values are clamped. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  accessibilityLabel = label,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const inputWidth = INPUT_WIDTH * useFontScale();
  // Holds incomplete input, such as an empty field, until the field loses focus.
  const [draftText, setDraftText] = useState<string | null>(null);

  function commitValue(nextValue: number): void {
    setDraftText(null);
    onChange(clamp(nextValue, min, max));
  }

  function stepValue(difference: number): void {
    commitValue(value + difference);
    announceMessage(String(clamp(value + difference, min, max)));
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    if (digits === "" || Number(digits) < min) setDraftText(digits);
    else commitValue(Number(digits));
  }

  return (
    <View style={[styles.stepper, style]}>
      <Text variant="secondary" align="center">
        {label}
      </Text>
      <View style={styles.control}>
        <IconButton
          icon="minus"
          iconSize={18}
          accessibilityLabel={t("controls.decrease", { label: accessibilityLabel })}
          disabled={value <= min}
          onPress={() => stepValue(-step)}
          hitSlop={Spacing.xs}
          style={styles.button}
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
          iconSize={18}
          accessibilityLabel={t("controls.increase", { label: accessibilityLabel })}
          disabled={value >= max}
          onPress={() => stepValue(step)}
          hitSlop={Spacing.xs}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { gap: 2 },
  control: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
  button: { width: BUTTON_WIDTH },
  input: {
    minHeight: Size.touchTarget,
    fontFamily: Fonts.mono,
    fontSize: 18,
    textAlign: "center",
  },
}));
