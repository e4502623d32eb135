import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { getErrorMessage } from "../../../api/errorMessages";
import { useSaveTemplateMutation } from "../../../api/templates";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { FormTextField } from "../../../components/FormTextField";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { useToast } from "../../../hooks/useToast";
import { toSaveTemplateRequest } from "../../../lib/programSources";
import { useBuilder } from "./BuilderContext";

export function SaveTemplateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("builder");
  const showToast = useToast();
  const { values } = useBuilder().editor;
  const [templateId] = useState(() => randomUUID());
  const mutation = useSaveTemplateMutation(templateId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: z.string().trim().min(1, t("templates.nameRequired")) }),
    ),
    defaultValues: { name: values.name },
  });

  const submit = handleSubmit(({ name }) =>
    mutation.mutate(toSaveTemplateRequest(values, name), {
      onSuccess: () => {
        onClose();
        showToast({ message: t("templates.saved"), tone: "success" });
      },
    }),
  );

  return (
    <ConfirmSheet
      visible
      title={t("templates.saveTitle")}
      message={t("templates.saveMessage")}
      confirmLabel={t("templates.save")}
      busy={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("templates.name")}
        maxLength={PROGRAM_LIMITS.nameLength}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </ConfirmSheet>
  );
}
