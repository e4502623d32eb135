import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Program } from "../../../api/generated";
import { useProgramQuery } from "../../../api/programs";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { VersionChanges } from "../../../components/program/VersionChanges";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useToast } from "../../../hooks/useToast";
import { useBuilder } from "./BuilderContext";
import type { ProgramSaveState } from "./useProgramSave";

/** Opens when the patient's program changed after the clinician started. The form is untouched. */
export function ConflictSheet({ save }: { save: ProgramSaveState }): ReactElement {
  const { t } = useTranslation(["builder", "common"]);
  const hasLargeText = useHasLargeText();
  const showToast = useToast();
  const { editor, patientName: name, activeProgram } = useBuilder();

  function loadLatestVersion(): void {
    save.dismissConflict();
    const revert = editor.restart(activeProgram);
    showToast({
      message: t("conflict.loaded"),
      action: { label: t("common:actions.undo"), onPress: revert },
    });
  }

  // Three pinned buttons at a large text size would leave no room for what they decide.
  const buttons = (
    <>
      <Button
        label={t(activeProgram ? "conflict.overwrite" : "conflict.assign")}
        onPress={save.overwrite}
      />
      {editor.base && activeProgram && (
        <Button label={t("conflict.loadLatest")} variant="outline" onPress={loadLatestVersion} />
      )}
      <Button label={t("conflict.keepEditing")} variant="ghost" onPress={save.dismissConflict} />
    </>
  );

  return (
    <BottomSheet
      visible={save.hasConflict}
      onClose={save.dismissConflict}
      title={t("conflict.title")}
      footer={!hasLargeText && buttons}
    >
      <Text color="textSubtle">
        {activeProgram
          ? t("conflict.message", {
              name,
              program: activeProgram.name,
              version: activeProgram.version,
            })
          : t("conflict.messageWithoutProgram", { name })}
      </Text>
      {editor.base && activeProgram && <Changes baseId={editor.base.id} latest={activeProgram} />}
      {hasLargeText && buttons}
    </BottomSheet>
  );
}

function Changes({ baseId, latest }: { baseId: string; latest: Program }): ReactElement | null {
  const { t } = useTranslation("builder");
  const { data: base } = useProgramQuery(baseId);
  if (base?.seriesId !== latest.seriesId) {
    return null;
  }

  return (
    <Card>
      <SectionLabel>{t("conflict.changes")}</SectionLabel>
      <VersionChanges program={latest} previous={base} />
    </Card>
  );
}
