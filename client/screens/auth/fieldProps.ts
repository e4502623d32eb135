import type { TextInputProps } from "react-native";

/** Keyboard and autofill settings, so that password managers recognize each field. */
export const NAME_FIELD_PROPS = {
  autoCapitalize: "words",
  autoComplete: "name",
  autoCorrect: false,
} as const satisfies TextInputProps;

export const EMAIL_FIELD_PROPS = {
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
  inputMode: "email",
} as const satisfies TextInputProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  autoCapitalize: "none",
  autoComplete: "current-password",
  autoCorrect: false,
  secureTextEntry: true,
} as const satisfies TextInputProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: "new-password",
} as const satisfies TextInputProps;

/** The return key runs `focusNextField` and leaves the keyboard open. */
export function getNextFieldProps(
  focusNextField: () => void,
): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing"> {
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}
