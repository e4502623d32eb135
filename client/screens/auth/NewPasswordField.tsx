import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/FormTextField";
import { MIN_PASSWORD_LENGTH } from "../../lib/accountSchemas";
import { NEW_PASSWORD_FIELD_PROPS } from "./fieldProps";

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmit: () => void;
}

/** The last field of each form that sets a password. */
export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      {...fieldProps}
      {...NEW_PASSWORD_FIELD_PROPS}
      hint={t("fields.passwordHint", { count: MIN_PASSWORD_LENGTH })}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
