import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "../../../components/ActionSheet";
import { listMissingFields } from "../../../lib/programForm";
import type { StackScreenProps } from "../../../navigation/routes";
import { useBuilder } from "./BuilderContext";
import { useProgramSources } from "./useProgramSources";

export function BuilderMenu(): ReactElement {
  const { t } = useTranslation("builder");
  const navigation = useNavigation<StackScreenProps<"ProgramBuilder">["navigation"]>();
  const { editor, patientId, patientName, overlay, setOverlay, discardDraft } = useBuilder();
  const { options } = useProgramSources();
  const canBeTemplate = listMissingFields(editor.values).every((field) => field === "name");

  const sourceActions: SheetAction[] = editor.base
    ? [
        {
          label: t("menu.newProgram"),
          icon: "plus",
          onPress: () => navigation.replace("ProgramBuilder", { patientId, mode: "new" }),
        },
      ]
    : options.map(({ kind, ...action }) => ({ label: t(`menu.${kind}`), ...action }));

  return (
    <ActionSheet
      visible={overlay === "menu"}
      onClose={() => setOverlay(null)}
      actions={[
        {
          label: t("preview.open", { name: patientName }),
          icon: "eye",
          disabled: editor.values.prescriptions.length === 0,
          onPress: () => setOverlay("preview"),
        },
        {
          label: t("templates.saveTitle"),
          description: canBeTemplate ? undefined : t("templates.requirements"),
          icon: "bookmark",
          disabled: !canBeTemplate,
          onPress: () => setOverlay("saveTemplate"),
        },
        ...sourceActions,
        {
          label: t("menu.discard"),
          icon: "trash-2",
          destructive: true,
          disabled: !editor.isDirty,
          onPress: discardDraft,
        },
      ]}
    />
  );
}
