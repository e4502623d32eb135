import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestResetCodeMutation, useResetPasswordMutation } from "../../api/auth";
import { getErrorMessage } from "../../api/errorMessages";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { useToast } from "../../hooks/useToast";
import { resetPasswordSchema } from "../../lib/accountSchemas";
import type { StackScreenProps } from "../../navigation/routes";
import { FormIntro } from "./FormIntro";
import { NewPasswordField } from "./NewPasswordField";
import { showSubmitError } from "./showSubmitError";
import { SubmitFooter } from "./SubmitFooter";

export function ResetPasswordScreen({ route }: StackScreenProps<"ResetPassword">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation("auth");
  const showToast = useToast();
  const reset = useResetPasswordMutation();
  const request = useRequestResetCodeMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: "", newPassword: "" },
  });

  const submit = handleSubmit((values) =>
    reset.mutate(
      { email, ...values },
      {
        onError: (error) => showSubmitError(setError, error, { reset_code_invalid: "code" }),
      },
    ),
  );

  const resendCode = (): void =>
    request.mutate(email, {
      onSuccess: () => showToast({ message: t("resetPassword.resent"), tone: "success" }),
      onError: (error) =>
        showToast({ message: getErrorMessage(error, t("forgotPassword.failed")), tone: "error" }),
    });

  return (
    <Screen
      title={t("resetPassword.title")}
      leading="back"
      footer={
        <SubmitFooter
          label={t("resetPassword.submit")}
          busy={reset.isPending}
          error={formState.errors.root?.message}
          onSubmit={submit}
        />
      }
    >
      <FormIntro heading={t("resetPassword.heading")} text={t("resetPassword.text", { email })} />
      <FormTextField
        control={control}
        name="code"
        label={t("fields.code")}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t("fields.newPassword")}
        onSubmit={submit}
      />
      <Button
        label={t("resetPassword.resend")}
        variant="ghost"
        size="compact"
        busy={request.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
