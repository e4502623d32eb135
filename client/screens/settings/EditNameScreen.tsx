import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import { FormTextField } from "../../components/FormTextField";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { nameSchema } from "../../lib/accountSchemas";
import { NAME_FIELD_PROPS } from "../auth/fieldProps";
import { SettingsForm } from "./SettingsForm";

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const { displayName, role } = useCurrentUser();
  const update = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName },
  });
  const submit = handleSubmit((values) => update.mutate(values));

  return (
    <SettingsForm
      title={t("name.title")}
      savedMessage={t("name.saved")}
      isDirty={formState.isDirty}
      mutation={update}
      error={update.isError ? getErrorMessage(update.error) : undefined}
      onSubmit={submit}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("auth:fields.name")}
        hint={t(`name.hint.${role}`)}
        {...NAME_FIELD_PROPS}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </SettingsForm>
  );
}
