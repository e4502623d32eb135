import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMyLinkQuery } from "../../../api/links";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { SaveError } from "../../../components/SaveError";
import { ScoreSlider } from "../../../components/ScoreSlider";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import { Title } from "../../../components/Title";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getFirstName } from "../../../lib/names";
import { getPrescription } from "../../../lib/session/activeSession";
import { MAX_LOG_NOTE_LENGTH, type Outcome } from "../../../lib/writes";
import { SessionFrame, type StageProps } from "./SessionFrame";
import { SkipReasons } from "./SkipReasons";

/** Rates a finished exercise, or confirms a skip. The draft lives in the stored session. */
export function RatingStage({ onExit }: StageProps): ReactElement | null {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const { exercise, bodySide, sets } = useSession(getPrescription);
  const draft = useSession(({ state: { stage } }) =>
    stage.name === "rating" ? stage.draft : null,
  );
  const link = useMyLinkQuery().data;
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  if (!draft) return null;

  const { name } = exercise;
  const editDraft = (changes: Partial<Outcome>): void => dispatch({ type: "editDraft", changes });
  const effortSlider = (
    <ScoreSlider kind="effort" value={draft.rpe} onChange={(rpe) => editDraft({ rpe })} />
  );

  return (
    <SessionFrame onExit={onExit} footer={<RatingControls isCompleted={draft.completed} />}>
      <View style={styles.heading}>
        {!hasLargeText && <ExerciseThumbnail exercise={exercise} side={bodySide} />}
        <View style={styles.titles}>
          <Title isSmall={isCompact}>{t(draft.completed ? "rating.title" : "skip.title")}</Title>
          <Text color="textSubtle">
            {draft.completed ? t("rating.setsDone", { name, count: sets }) : name}
          </Text>
        </View>
      </View>
      {!draft.completed && (
        <SkipReasons
          value={draft.skipReason}
          onChange={(skipReason) => editDraft({ skipReason })}
        />
      )}
      {draft.completed && !isCompact && effortSlider}
      <ScoreSlider kind="pain" value={draft.pain} onChange={(pain) => editDraft({ pain })} />
      {/* A short screen shows one slider whole, and pain is the score that must not be missed. */}
      {draft.completed && isCompact && effortSlider}
      <TextField
        label={t("rating.note")}
        hideLabel
        multiline
        placeholder={
          link
            ? t("rating.noteFor", { name: getFirstName(link.clinicianName) })
            : t("rating.notePlaceholder")
        }
        maxLength={MAX_LOG_NOTE_LENGTH}
        value={draft.note ?? ""}
        onChangeText={(note) => editDraft({ note })}
      />
      {draft.completed && hasLargeText && <NextExercise />}
    </SessionFrame>
  );
}

function NextExercise({ numberOfLines }: { numberOfLines?: number }): ReactElement {
  const { t } = useTranslation("session");
  const nextName = useSession(
    ({ program, state }) => program.prescriptions[state.exerciseIndex + 1]?.exercise.name,
  );
  return (
    <Text variant="secondary" align="center" numberOfLines={numberOfLines}>
      {nextName ? t("rating.next", { name: nextName }) : t("rating.last")}
    </Text>
  );
}

function RatingControls({ isCompleted }: { isCompleted: boolean }): ReactElement {
  const { t } = useTranslation("session");
  const store = useSessionStore();
  const save = useMutation({ mutationFn: () => store.saveLog() });
  const hasLargeText = useHasLargeText();

  return (
    <>
      <SaveError visible={save.isError} />
      {isCompleted && !hasLargeText && <NextExercise numberOfLines={1} />}
      <ButtonRow>
        {!isCompleted && (
          <Button
            label={t("skip.cancel")}
            variant="outline"
            size="large"
            onPress={() => store.dispatch({ type: "cancelSkip" })}
          />
        )}
        <Button
          label={t(isCompleted ? "rating.save" : "skip.confirm")}
          size="large"
          style={styles.confirm}
          onPress={save.mutate}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  titles: { flex: 1 },
  confirm: { paddingHorizontal: Spacing.xs },
});
