import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { useSignUpMutation } from "../../api/auth";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useUnsavedChangesGuard } from "../../hooks/useUnsavedChangesGuard";
import { signUpSchema } from "../../lib/accountSchemas";
import { EMAIL_FIELD_PROPS, getNextFieldProps, NAME_FIELD_PROPS } from "./fieldProps";
import { NewPasswordField } from "./NewPasswordField";
import { RoleField } from "./RoleField";
import { showSubmitError } from "./showSubmitError";
import { SubmitFooter } from "./SubmitFooter";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const signUp = useSignUpMutation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const { dirtyFields, errors } = formState;
  const guard = useUnsavedChangesGuard(Boolean(dirtyFields.displayName || dirtyFields.email));
  const submit = handleSubmit((values) =>
    signUp.mutate(values, {
      onError: (error) => showSubmitError(setError, error, { email_taken: "email" }),
    }),
  );

  function revealRoleField(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={t("signUp.title")}
      leading="back"
      footer={
        <SubmitFooter
          label={t("signUp.submit")}
          busy={signUp.isPending}
          error={errors.root?.message}
          onSubmit={submit}
        />
      }
    >
      <SectionLabel>{t("signUp.roleLabel")}</SectionLabel>
      <RoleField control={control} onFocus={revealRoleField} />
      <SectionLabel>{t("signUp.detailsLabel")}</SectionLabel>
      <FormTextField
        control={control}
        name="displayName"
        label={t("fields.name")}
        {...NAME_FIELD_PROPS}
        {...getNextFieldProps(() => setFocus("email"))}
      />
      <FormTextField
        control={control}
        name="email"
        label={t("fields.email")}
        {...EMAIL_FIELD_PROPS}
        {...getNextFieldProps(() => setFocus("password"))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t("fields.password")}
        onSubmit={submit}
      />
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}
