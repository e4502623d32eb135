import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSignInMutation } from "../../api/auth";
import { getErrorMessage } from "../../api/errorMessages";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { signInSchema } from "../../lib/accountSchemas";
import type { StackScreenProps } from "../../navigation/routes";
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS, getNextFieldProps } from "./fieldProps";
import { FormIntro } from "./FormIntro";
import { SubmitFooter } from "./SubmitFooter";

export function SignInScreen({ navigation, route }: StackScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation("auth");
  const signIn = useSignInMutation();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: route.params?.email ?? "", password: "" },
  });
  const submit = handleSubmit((values) => signIn.mutate(values));

  return (
    <Screen
      title={t("signIn.title")}
      leading="back"
      footer={
        <SubmitFooter
          label={t("signIn.submit")}
          busy={signIn.isPending}
          error={signIn.isError ? getErrorMessage(signIn.error) : undefined}
          onSubmit={submit}
        />
      }
    >
      <FormIntro heading={t("signIn.heading")} />
      {route.params?.isExpired && <Banner message={t("signIn.expired")} />}
      <FormTextField
        control={control}
        name="email"
        label={t("fields.email")}
        {...EMAIL_FIELD_PROPS}
        {...getNextFieldProps(() => setFocus("password"))}
      />
      <FormTextField
        control={control}
        name="password"
        label={t("fields.password")}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t("signIn.forgotPassword")}
        variant="ghost"
        size="compact"
        onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
      />
    </Screen>
  );
}
