import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { StyleSheet } from "react-native";

import { TextField, type TextFieldProps } from "../../components/TextField";

type NameFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  "label" | "placeholder" | "maxLength" | "autoCapitalize"
> & { control: Control<Values> };

/** The form's `name`, set as a title. A long name wraps, but never contains a line break. */
export function NameField<Values extends { name: string }>({
  control,
  ...fieldProps
}: NameFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: "name" as Path<Values> });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      variant="title"
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, " "))}
      onBlur={onBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 6, paddingBottom: 6 },
});
