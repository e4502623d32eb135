import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestResetCodeMutation } from "../../api/auth";
import { getErrorMessage } from "../../api/errorMessages";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { forgotPasswordSchema } from "../../lib/accountSchemas";
import type { StackScreenProps } from "../../navigation/routes";
import { EMAIL_FIELD_PROPS } from "./fieldProps";
import { FormIntro } from "./FormIntro";
import { SubmitFooter } from "./SubmitFooter";

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<"ForgotPassword">): ReactElement {
  const { t } = useTranslation("auth");
  const request = useRequestResetCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params.email },
  });
  const submit = handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => navigation.navigate("ResetPassword", { email }) }),
  );

  return (
    <Screen
      title={t("forgotPassword.title")}
      leading="back"
      footer={
        <SubmitFooter
          label={t("forgotPassword.submit")}
          busy={request.isPending}
          error={
            request.isError ? getErrorMessage(request.error, t("forgotPassword.failed")) : undefined
          }
          onSubmit={submit}
        />
      }
    >
      <FormIntro heading={t("forgotPassword.heading")} text={t("forgotPassword.text")} />
      <FormTextField
        control={control}
        name="email"
        label={t("fields.email")}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
