import type { Exercise, Program, SaveTemplateRequest, Template } from "../api/generated";
import {
  createPrescriptionValues,
  toExerciseDose,
  toProgramFormValues,
  type PrescriptionValues,
  type ProgramFormValues,
} from "./programForm";

/** What a template or another program contributes to a new one. */
export type ProgramSource = Omit<ProgramFormValues, "startDate" | "precautions">;

/** Left and right describe one patient's body; copying them risks prescribing the wrong side. */
function clearSingleSide(prescription: PrescriptionValues): PrescriptionValues {
  return { ...prescription, bodySide: prescription.bodySide === "each" ? "each" : null };
}

/** Items whose exercise is no longer in the library are left out. */
export function copyTemplate(
  template: Template,
  exercises: Exercise[],
  createKey: () => string,
): ProgramSource {
  const { name, weekdays, sessionsPerDay, items } = template;
  const prescriptions = items.flatMap((item) => {
    const exercise = exercises.find(({ id }) => id === item.exerciseId);
    return exercise ? createPrescriptionValues(exercise, createKey(), item) : [];
  });
  return { name, weekdays, sessionsPerDay, prescriptions };
}

/** Copies `program` for the patient `patientId`, without its notes and precautions. */
export function copyProgram(
  program: Program,
  patientId: string,
  createKey: () => string,
): ProgramSource {
  const { name, weekdays, sessionsPerDay, prescriptions } = toProgramFormValues(program);
  const copies = prescriptions.map((item) => ({ ...item, prescriptionKey: createKey(), note: "" }));
  return {
    name,
    weekdays,
    sessionsPerDay,
    prescriptions: program.patientId === patientId ? copies : copies.map(clearSingleSide),
  };
}

/** A name and days entered before any exercise was added are kept; otherwise the source's apply. */
export function applySource(values: ProgramFormValues, source: ProgramSource): ProgramFormValues {
  const isFirstSource = values.prescriptions.length === 0;
  return {
    ...values,
    ...source,
    name: isFirstSource && values.name.trim() !== "" ? values.name : source.name,
    weekdays: isFirstSource && values.weekdays.length > 0 ? values.weekdays : source.weekdays,
  };
}

export function toSaveTemplateRequest(
  values: ProgramFormValues,
  name: string,
): SaveTemplateRequest {
  return {
    name,
    weekdays: values.weekdays,
    sessionsPerDay: values.sessionsPerDay,
    items: values.prescriptions.map(clearSingleSide).map(toExerciseDose),
  };
}
