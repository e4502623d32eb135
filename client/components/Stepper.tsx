import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Fonts, Radius, Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

const BUTTON_WIDTH = 36;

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
  // Holds incomplete input, such as an empty field, until the field loses focus.
  const [draftText, setDraftText] = useState<string | null>(null);

  function commitValue(nextValue: number): void {
    setDraftText(null);
    onChange(Math.min(max, Math.max(min, nextValue)));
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
          onPress={() => commitValue(value - step)}
          hitSlop={Spacing.xs}
          style={styles.button}
        />
        <TextInput
          accessibilityLabel={accessibilityLabel}
          value={draftText ?? String(value)}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={handleChangeText}
          onBlur={() => setDraftText(null)}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          iconSize={18}
          accessibilityLabel={t("controls.increase", { label: accessibilityLabel })}
          disabled={value >= max}
          onPress={() => commitValue(value + step)}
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
    width: 33,
    minWidth: 33,
    minHeight: Size.touchTarget,
    fontFamily: Fonts.mono,
    fontSize: 18,
    textAlign: "center",
  },
}));
