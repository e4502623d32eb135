import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PatientOverview, Program } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useToast } from "../../../hooks/useToast";
import { useToday } from "../../../hooks/useToday";
import { getFirstName } from "../../../lib/names";
import type { ProgramDraft } from "../../../services/programDraftStore";
import { BuilderContext, type Builder, type OverlayName } from "./BuilderContext";
import { BuilderOverlays } from "./BuilderOverlays";
import { ConflictSheet } from "./ConflictSheet";
import { PrescriptionList } from "./PrescriptionList";
import { SaveFooter } from "./SaveFooter";
import { ScheduleCard } from "./ScheduleCard";
import { useProgramEditor } from "./useProgramEditor";
import { useProgramSave } from "./useProgramSave";

interface ProgramBuilderProps {
  patient: PatientOverview;
  activeProgram: Program | null;
  /** Null when a new program is built. */
  editedProgram: Program | null;
  draftKey: string;
  storedDraft: ProgramDraft | null;
}

export function ProgramBuilder({
  patient,
  activeProgram,
  editedProgram,
  draftKey,
  storedDraft,
}: ProgramBuilderProps): ReactElement {
  const { t } = useTranslation(["builder", "common"]);
  const showToast = useToast();
  const editor = useProgramEditor(draftKey, editedProgram, storedDraft);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== null);

  const builder: Builder = {
    editor,
    patientId: patient.id,
    patientName: getFirstName(patient.displayName),
    activeProgram,
    today: useToday(patient.timeZone),
    overlay,
    setOverlay,
    discardDraft() {
      const revert = editor.restart(editedProgram);
      setIsDraftRestored(false);
      showToast({
        message: t("draft.discarded"),
        action: { label: t("common:actions.undo"), onPress: revert },
      });
    },
  };
  const save = useProgramSave(builder);

  const header = (
    <>
      {editor.hasStorageFailed && <Banner tone="warning" message={t("draft.notStored")} />}
      {isDraftRestored && (
        <Banner
          icon="edit-3"
          message={t("draft.restored", { name: builder.patientName })}
          action={{ label: t("menu.discard"), onPress: builder.discardDraft }}
        />
      )}
      <ScheduleCard />
    </>
  );

  return (
    <BuilderContext value={builder}>
      <Screen
        title={t(editor.base ? "editTitle" : "newTitle")}
        leading="close"
        trailing={
          <IconButton
            icon="more-horizontal"
            accessibilityLabel={t("menu.open")}
            onPress={() => setOverlay("menu")}
          />
        }
        scroll={false}
        footer={<SaveFooter save={save} />}
      >
        <PrescriptionList header={header} />
        <BuilderOverlays />
        <ConflictSheet save={save} />
        <ConfirmSheet {...save.leaveSheetProps} />
      </Screen>
    </BuilderContext>
  );
}
