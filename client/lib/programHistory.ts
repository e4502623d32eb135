import type { Prescription, Program } from "../api/generated";
import { i18n } from "../locales/i18n";
import { formatWeekdays } from "./dateFormat";
import { formatDoseDetails } from "./dose";
import { describeChange, diffPrescriptions } from "./programDiff";

const t = i18n.getFixedT(null, "patients");

export interface VersionChange {
  kind: "added" | "removed" | "changed";
  text: string;
}

export interface ExerciseHistoryItem {
  /** The prescription in the newest version that contains it. */
  prescription: Prescription;
  isCurrent: boolean;
}

function listSettingChanges(previous: Program, program: Program): string[] {
  const weekdays = {
    from: formatWeekdays(previous.weekdays),
    to: formatWeekdays(program.weekdays),
  };
  const previousByKey = new Map(previous.prescriptions.map((item) => [item.prescriptionKey, item]));
  const toggledPrescriptions = program.prescriptions.filter(
    ({ prescriptionKey, progressionEnabled }) =>
      previousByKey.get(prescriptionKey)?.progressionEnabled === !progressionEnabled,
  );
  return [
    previous.name !== program.name && t("versions.renamed", { name: previous.name }),
    weekdays.from !== weekdays.to && t("versions.weekdays", weekdays),
    previous.sessionsPerDay !== program.sessionsPerDay &&
      t("versions.sessionsPerDay", { from: previous.sessionsPerDay, to: program.sessionsPerDay }),
    previous.startDate !== program.startDate && t("versions.startDate"),
    previous.precautions !== program.precautions && t("versions.precautions"),
    ...toggledPrescriptions.map(({ exercise, progressionEnabled }) =>
      t(progressionEnabled ? "versions.progressionOn" : "versions.progressionOff", {
        name: exercise.name,
      }),
    ),
  ].filter((text) => text !== false);
}

/** What `program` changed since `previous`. Without `previous`, every prescription counts as added. */
export function listVersionChanges(
  program: Program,
  previous: Program | undefined,
): VersionChange[] {
  const { added, removed, changed } = diffPrescriptions(
    previous?.prescriptions ?? [],
    program.prescriptions,
  );
  const changedTexts = [
    ...changed.map(
      ({ prescription, changes }) =>
        `${prescription.exercise.name}: ${changes.map(describeChange).join(", ")}`,
    ),
    ...(previous ? listSettingChanges(previous, program) : []),
  ];
  return [
    ...changedTexts.map((text): VersionChange => ({ kind: "changed", text })),
    ...added.map((item): VersionChange => ({
      kind: "added",
      text: `${item.exercise.name}: ${formatDoseDetails(item)}`,
    })),
    ...removed.map(({ exercise }): VersionChange => ({
      kind: "removed",
      text: t("versions.removed", { name: exercise.name }),
    })),
  ];
}

export function findPreviousVersion(
  programs: readonly Program[],
  program: Program,
): Program | undefined {
  return programs.find(
    ({ seriesId, version }) => seriesId === program.seriesId && version === program.version - 1,
  );
}

/** Each prescription in `programs` (newest first) once: the active ones, then those since removed. */
export function listPrescribedExercises(programs: readonly Program[]): ExerciseHistoryItem[] {
  const itemsByKey = new Map<string, ExerciseHistoryItem>();
  for (const { prescriptions, status } of programs) {
    for (const prescription of prescriptions) {
      if (!itemsByKey.has(prescription.prescriptionKey))
        itemsByKey.set(prescription.prescriptionKey, {
          prescription,
          isCurrent: status === "active",
        });
    }
  }
  return [...itemsByKey.values()];
}
