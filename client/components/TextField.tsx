import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Fonts, Radius, Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  hint?: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  variant?: "box" | "title";
};

export function TextField({
  label,
  error,
  hint,
  hideLabel = false,
  variant = "box",
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={variant === "box" && styles.field}>
      {!hideLabel && <Text variant="secondary">{label}</Text>}
      <View
        style={[
          styles.frame,
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles[`${variant}Input`],
            inputProps.multiline && variant === "box" && styles.multilineInput,
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off" : "eye"}
            iconSize={20}
            color="textSubtle"
            accessibilityLabel={t(isRevealed ? "controls.hidePassword" : "controls.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: { flexDirection: "row", alignItems: "center", borderColor: colors.controlBorder },
  box: { borderWidth: 1, borderRadius: Radius.md, backgroundColor: colors.surfaceMiddle },
  title: { borderBottomWidth: 1, marginBottom: Spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  boxInput: { minHeight: Size.button - 2, paddingHorizontal: Spacing.lg },
  titleInput: { minHeight: Size.touchTarget, fontFamily: Fonts.title, fontSize: 22 },
  multilineInput: { minHeight: 92, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
  revealButton: { marginRight: Spacing.xs },
}));
