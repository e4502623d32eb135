import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangePasswordMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import { Banner } from "../../components/Banner";
import { FormTextField } from "../../components/FormTextField";
import { changePasswordSchema } from "../../lib/accountSchemas";
import { hasErrorCode } from "../../lib/apiError";
import { CURRENT_PASSWORD_FIELD_PROPS, getNextFieldProps } from "../auth/fieldProps";
import { NewPasswordField } from "../auth/NewPasswordField";
import { SettingsForm } from "./SettingsForm";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const change = useChangePasswordMutation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  function showError(error: Error): void {
    if (hasErrorCode(error, "invalid_credentials")) {
      setError("currentPassword", { message: t("password.wrong") }, { shouldFocus: true });
    } else {
      setError("root", { message: getErrorMessage(error) });
    }
  }
  const submit = handleSubmit((values) => change.mutate(values, { onError: showError }));

  return (
    <SettingsForm
      title={t("password.title")}
      savedMessage={t("password.saved")}
      isDirty={formState.isDirty}
      mutation={change}
      error={formState.errors.root?.message}
      onSubmit={submit}
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t("auth:fields.currentPassword")}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...getNextFieldProps(() => setFocus("newPassword"))}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t("auth:fields.newPassword")}
        onSubmit={submit}
      />
      <Banner message={t("password.note")} />
    </SettingsForm>
  );
}
