import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errorMessages";
import { useArchiveExerciseMutation } from "../../api/exercises";
import type { Exercise } from "../../api/generated";
import { useStarsQuery } from "../../api/stars";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { StarButton } from "../../components/exercises/StarButton";
import { IconButton } from "../../components/IconButton";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToast } from "../../hooks/useToast";

/** The header's star and menu. */
export function ClinicianActions({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useCurrentUser();
  const { data: starredIds } = useStarsQuery();
  const archiveMutation = useArchiveExerciseMutation();
  const [openSheet, setOpenSheet] = useState<"menu" | "archive" | null>(null);
  // A ref, because the sheet can call the `onHidden` of the last render in which it was visible.
  const isArchived = useRef(false);

  const isOwner = exercise.ownerId === user.id;
  if (!isOwner && !exercise.isBuiltIn) {
    return null;
  }

  const actions: SheetAction[] = [
    {
      label: t("detail.copy"),
      description: t("detail.copyHint"),
      icon: "copy",
      onPress: () => navigation.navigate("ExerciseEditor", { sourceExerciseId: exercise.id }),
    },
  ];
  if (isOwner) {
    actions.unshift({
      label: t(exercise.archived ? "detail.restore" : "detail.edit"),
      icon: "edit-2",
      onPress: () => navigation.navigate("ExerciseEditor", { exerciseId: exercise.id }),
    });
  }
  if (isOwner && !exercise.archived) {
    actions.push({
      label: t("detail.archive"),
      icon: "archive",
      destructive: true,
      onPress: () => {
        archiveMutation.reset();
        setOpenSheet("archive");
      },
    });
  }

  function archive(): void {
    archiveMutation.mutate(exercise, {
      onSuccess: () => {
        isArchived.current = true;
        setOpenSheet(null);
      },
    });
  }

  function leaveAfterArchiving(): void {
    if (isArchived.current) {
      showToast({ message: t("detail.archiveDone", { name: exercise.name }), tone: "success" });
      navigation.goBack();
    }
  }

  return (
    <>
      {!exercise.archived && (
        <StarButton exercise={exercise} isStarred={starredIds?.includes(exercise.id) ?? false} />
      )}
      <IconButton
        icon="more-horizontal"
        accessibilityLabel={t("detail.actions")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        visible={openSheet === "menu"}
        title={exercise.name}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === "archive"}
        title={t("detail.archiveTitle", { name: exercise.name })}
        message={t("detail.archiveMessage")}
        confirmLabel={t("detail.archiveConfirm")}
        destructive
        busy={archiveMutation.isPending}
        error={archiveMutation.error ? getErrorMessage(archiveMutation.error) : undefined}
        onConfirm={archive}
        onCancel={() => setOpenSheet(null)}
        onHidden={leaveAfterArchiving}
      />
    </>
  );
}
