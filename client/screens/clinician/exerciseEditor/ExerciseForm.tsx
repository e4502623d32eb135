import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import { useSaveExerciseMutation } from "../../../api/exercises";
import type { Exercise } from "../../../api/generated";
import { getExerciseMedia } from "../../../api/media";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { EXERCISE_LIMITS } from "../../../constants/exercises";
import { useToast } from "../../../hooks/useToast";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import {
  createExerciseFormValues,
  CUE_FIELDS,
  exerciseFormSchema,
  toSaveExerciseRequest,
  type ExerciseFormValues,
} from "../../../lib/exerciseForm";
import { NameField } from "../NameField";
import { CueFields } from "./CueFields";
import { MediaField } from "./MediaField";
import { RegionField } from "./RegionField";
import { useMediaUpload } from "./useMediaUpload";

interface ExerciseFormProps {
  title: string;
  /** The exercise that is edited or copied. */
  source: Exercise | undefined;
  isCopy: boolean;
}

export function ExerciseForm({ title, source, isCopy }: ExerciseFormProps): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const showToast = useToast();
  const isEdit = source !== undefined && !isCopy;
  const [exerciseId] = useState(() => (isEdit ? source.id : randomUUID()));
  const saveMutation = useSaveExerciseMutation(exerciseId);
  const upload = useMediaUpload(source ? getExerciseMedia(source) : null);
  const { control, handleSubmit, formState } = useForm<ExerciseFormValues>({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: createExerciseFormValues(source, isCopy),
  });

  const mediaId = upload.media?.id ?? null;
  const isUploading = upload.state.status === "uploading";
  const guard = useUnsavedChangesGuard(
    formState.isDirty || isUploading || mediaId !== (source?.mediaId ?? null),
  );

  function saveExercise(values: ExerciseFormValues): void {
    const request = toSaveExerciseRequest(values, { mediaId, figureId: source?.figureId ?? null });
    saveMutation.mutate(request, {
      onSuccess: () => {
        guard.allowLeave();
        showToast({ message: t("editor.saved"), tone: "success" });
        // Shows the saved exercise, since a new one may be far down the library.
        navigation.dispatch(StackActions.popTo("ExerciseDetail", { exerciseId }));
      },
    });
  }

  const footer = (
    <>
      {saveMutation.error && <Banner tone="danger" message={getErrorMessage(saveMutation.error)} />}
      {Object.keys(formState.errors).length > 0 && (
        <Text variant="secondary" color="danger" align="center">
          {t("editor.errors.summary")}
        </Text>
      )}
      {(isUploading || upload.state.status === "failed") && (
        <Text variant="secondary" align="center">
          {t(isUploading ? "editor.waitForUpload" : "editor.uploadMissing")}
        </Text>
      )}
      <Button
        label={t("editor.save")}
        disabled={isUploading}
        busy={saveMutation.isPending}
        onPress={() => void handleSubmit(saveExercise)()}
      />
    </>
  );

  return (
    <Screen title={title} leading="close" footer={footer}>
      {isEdit && <Banner message={t("editor.editNotice")} />}
      <Card>
        <NameField
          control={control}
          label={t("editor.name")}
          placeholder={t("editor.namePlaceholder")}
          maxLength={EXERCISE_LIMITS.nameLength}
          autoCapitalize="words"
        />
        <RegionField control={control} />
      </Card>
      <MediaField upload={upload} source={source} />
      {CUE_FIELDS.map((name) => (
        <CueFields key={name} control={control} name={name} />
      ))}
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}
