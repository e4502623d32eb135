import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import type { Exercise, Program, Template } from "../../../api/generated";
import type { IconName } from "../../../components/Icon";
import { useToast } from "../../../hooks/useToast";
import {
  applySource,
  copyProgram,
  copyTemplate,
  type ProgramSource,
} from "../../../lib/programSources";
import { useBuilder } from "./BuilderContext";

interface SourceOption {
  kind: "template" | "current" | "patient";
  icon: IconName;
  onPress: () => void;
}

interface ProgramSources {
  options: SourceOption[];
  startFromTemplate: (template: Template, exercises: Exercise[]) => void;
  startFromProgram: (program: Program) => void;
}

/** The ways to fill the builder from something that exists. Each can be undone. */
export function useProgramSources(): ProgramSources {
  const { t } = useTranslation(["builder", "common"]);
  const showToast = useToast();
  const { editor, patientId, activeProgram, setOverlay } = useBuilder();

  function startFrom(source: ProgramSource, message: string): void {
    const { form, values } = editor;
    form.reset(applySource(values, source));
    setOverlay(null);
    showToast({
      message,
      action: { label: t("common:actions.undo"), onPress: () => form.reset(values) },
    });
  }

  function startFromProgram(program: Program): void {
    startFrom(
      copyProgram(program, patientId, randomUUID),
      t(program.patientId === patientId ? "sources.copied" : "sources.copiedWithoutSides"),
    );
  }

  function startFromTemplate(template: Template, exercises: Exercise[]): void {
    const source = copyTemplate(template, exercises, randomUUID);
    const count = template.items.length - source.prescriptions.length;
    startFrom(source, count > 0 ? t("sources.omitted", { count }) : t("sources.applied"));
  }

  const options: SourceOption[] = [
    { kind: "template", icon: "layers", onPress: () => setOverlay("templatePicker") },
    { kind: "patient", icon: "users", onPress: () => setOverlay("patientPicker") },
  ];
  if (activeProgram) {
    options.push({ kind: "current", icon: "copy", onPress: () => startFromProgram(activeProgram) });
  }
  return { options, startFromTemplate, startFromProgram };
}
