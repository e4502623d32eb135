import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PatientOverview, Program } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { useToast } from "../../../hooks/useToast";
import { useToday } from "../../../hooks/useToday";
import { getFirstName } from "../../../lib/names";
import { findPrescription } from "../../../lib/programForm";
import { BuilderContext, type Builder, type OverlayName } from "./BuilderContext";
import { BuilderSheets } from "./BuilderSheets";
import { ConflictSheet } from "./ConflictSheet";
import { ExercisePicker } from "./ExercisePicker";
import { PatientPicker } from "./PatientPicker";
import { PrescriptionList } from "./PrescriptionList";
import { ProgramPreview } from "./ProgramPreview";
import { SaveFooter } from "./SaveFooter";
import { ScheduleCard } from "./ScheduleCard";
import { TemplatePicker } from "./TemplatePicker";
import { useProgramEditor, type EditorSource } from "./useProgramEditor";
import { useProgramSave } from "./useProgramSave";

/** The overlays that cover the whole builder. The others are sheets. */
const SCREEN_OVERLAYS: Partial<Record<OverlayName, ComponentType<{ onClose: () => void }>>> = {
  exercisePicker: ExercisePicker,
  templatePicker: TemplatePicker,
  patientPicker: PatientPicker,
  preview: ProgramPreview,
};

interface ProgramBuilderProps extends EditorSource {
  patient: PatientOverview;
  activeProgram: Program | null;
}

export function ProgramBuilder({
  patient,
  activeProgram,
  ...source
}: ProgramBuilderProps): ReactElement {
  const { editedProgram, storedDraft, addedExercise } = source;
  const { t } = useTranslation(["builder", "common"]);
  const showToast = useToast();
  const today = useToday(patient.timeZone);
  const editor = useProgramEditor(source, today);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const [openKey, setOpenKey] = useState(
    findPrescription(editor.values, addedExercise?.id)?.prescriptionKey ?? null,
  );
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== null);

  const builder: Builder = {
    editor,
    patientId: patient.id,
    patientName: getFirstName(patient.displayName),
    activeProgram,
    today,
    overlay,
    setOverlay,
    openKey,
    setOpenKey,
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

  const reportFullProgram = useEffectEvent(() => {
    if (addedExercise && openKey === null) {
      const count = PROGRAM_LIMITS.prescriptionCount;
      showToast({ message: t("picker.limit", { count }), tone: "error" });
    }
  });
  useEffect(() => reportFullProgram(), []);

  const isOutdated =
    !save.isPending && editor.base !== null && editor.base.id !== editedProgram?.id;

  const Overlay = overlay && SCREEN_OVERLAYS[overlay];

  const header = (
    <>
      {editor.hasStorageFailed && <Banner tone="warning" message={t("draft.notStored")} />}
      {isDraftRestored && (
        <Banner
          icon="edit-3"
          message={t(isOutdated ? "draft.outdated" : "draft.restored", {
            name: builder.patientName,
          })}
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
        overlay={Overlay && <Overlay onClose={() => setOverlay(null)} />}
        footer={<SaveFooter save={save} />}
      >
        <PrescriptionList header={header} />
        <BuilderSheets />
        <ConflictSheet save={save} />
        <ConfirmSheet {...save.leaveSheetProps} />
      </Screen>
    </BuilderContext>
  );
}
