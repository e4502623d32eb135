import { z } from "zod";

import type { Exercise, ExerciseDose, Program, ProgramInput } from "../api/generated";
import { PROGRAM_LIMITS } from "../constants/programs";
import type { CalendarDate } from "./dates";
import { bodySideSchema } from "./dose";

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.int().min(min).max(max);
}

const prescriptionSchema = z.object({
  prescriptionKey: z.string(),
  /** A copy of the server's record, so that a draft shows without the library. */
  exercise: z.custom<Exercise>((value) => z.object({ id: z.string() }).safeParse(value).success),
  sets: createRangeSchema(PROGRAM_LIMITS.sets),
  reps: createRangeSchema(PROGRAM_LIMITS.reps),
  holdSeconds: createRangeSchema(PROGRAM_LIMITS.holdSeconds),
  bodySide: bodySideSchema.nullable(),
  resistance: z.string(),
  restSeconds: createRangeSchema(PROGRAM_LIMITS.restSeconds).nullable(),
  note: z.string(),
  progressionEnabled: z.boolean(),
});

/** Any state of the builder, complete or not. */
export const programDraftSchema = z.object({
  name: z.string(),
  weekdays: z.array(z.int().min(0).max(6)),
  /** Null stands for the day of saving, so that a draft left overnight does not start in the past. */
  startDate: z.iso.date().nullable(),
  sessionsPerDay: createRangeSchema(PROGRAM_LIMITS.sessionsPerDay),
  precautions: z.string(),
  prescriptions: z.array(prescriptionSchema),
});

/** A program that can be assigned. */
export const programFormSchema = programDraftSchema.extend({
  name: z.string().trim().min(1),
  weekdays: programDraftSchema.shape.weekdays.min(1),
  prescriptions: programDraftSchema.shape.prescriptions.min(1),
});

export type PrescriptionValues = z.infer<typeof prescriptionSchema>;
export type ProgramFormValues = z.infer<typeof programDraftSchema>;

export const programBaseSchema = z.object({
  id: z.string(),
  seriesId: z.string(),
  version: z.int(),
  startDate: z.iso.date(),
});

/** The program version that an edit started from. */
export type ProgramBase = z.infer<typeof programBaseSchema>;

export const EMPTY_PROGRAM_VALUES: ProgramFormValues = {
  name: "",
  weekdays: [],
  startDate: null,
  sessionsPerDay: 1,
  precautions: "",
  prescriptions: [],
};

const REQUIRED_FIELDS = ["name", "weekdays", "prescriptions"] as const;

export function listMissingFields(values: ProgramFormValues): (typeof REQUIRED_FIELDS)[number][] {
  return REQUIRED_FIELDS.filter(
    (field) => !programFormSchema.shape[field].safeParse(values[field]).success,
  );
}

export function isStartDateFixed(
  base: ProgramBase | null,
  today: CalendarDate,
): base is ProgramBase {
  return base !== null && base.startDate < today;
}

export function resolveStartDate(
  values: ProgramFormValues,
  base: ProgramBase | null,
  today: CalendarDate,
): CalendarDate {
  return isStartDateFixed(base, today) ? base.startDate : (values.startDate ?? today);
}

export function createPrescriptionValues(
  exercise: Exercise,
  prescriptionKey: string,
  dose: Omit<ExerciseDose, "exerciseId"> = exercise.defaultDose,
): PrescriptionValues {
  return {
    prescriptionKey,
    exercise,
    sets: dose.sets,
    reps: dose.reps,
    holdSeconds: dose.holdSeconds,
    bodySide: dose.bodySide ?? null,
    resistance: dose.resistance ?? "",
    restSeconds: dose.restSeconds ?? null,
    note: "",
    progressionEnabled: true,
  };
}

export function findPrescription(
  values: ProgramFormValues,
  exerciseId: string | undefined,
): PrescriptionValues | undefined {
  return values.prescriptions.find(({ exercise }) => exercise.id === exerciseId);
}

/** Appends `exercise`, unless the program already has it or is full. */
export function includeExercise(
  values: ProgramFormValues,
  exercise: Exercise,
  prescriptionKey: string,
): ProgramFormValues {
  const { prescriptions } = values;
  if (
    findPrescription(values, exercise.id) ||
    prescriptions.length >= PROGRAM_LIMITS.prescriptionCount
  ) {
    return values;
  }
  return {
    ...values,
    prescriptions: [...prescriptions, createPrescriptionValues(exercise, prescriptionKey)],
  };
}

/** The values for editing `program`. Prescriptions keep their keys, and with them their history. */
export function toProgramFormValues(program: Program): ProgramFormValues {
  return {
    name: program.name,
    weekdays: program.weekdays,
    startDate: program.startDate,
    sessionsPerDay: program.sessionsPerDay,
    precautions: program.precautions ?? "",
    prescriptions: program.prescriptions.map((item) => ({
      ...createPrescriptionValues(item.exercise, item.prescriptionKey, item),
      note: item.note ?? "",
      progressionEnabled: item.progressionEnabled,
    })),
  };
}

export function toExerciseDose(prescription: PrescriptionValues): ExerciseDose {
  const { exercise, sets, reps, holdSeconds, bodySide, restSeconds } = prescription;
  const resistance = prescription.resistance.trim() || null;
  return { exerciseId: exercise.id, sets, reps, holdSeconds, bodySide, resistance, restSeconds };
}

export function toProgramInput(values: ProgramFormValues, startDate: CalendarDate): ProgramInput {
  return {
    name: values.name,
    weekdays: values.weekdays,
    startDate,
    sessionsPerDay: values.sessionsPerDay,
    precautions: values.precautions.trim() || null,
    prescriptions: values.prescriptions.map((item) => ({
      prescriptionKey: item.prescriptionKey,
      dose: toExerciseDose(item),
      note: item.note.trim() || null,
      progressionEnabled: item.progressionEnabled,
    })),
  };
}

/** Whether both would assign the same program on `today`. Weekday order and padding are ignored. */
export function isSameProgram(
  first: ProgramFormValues,
  second: ProgramFormValues,
  today: CalendarDate,
): boolean {
  const serializeValues = (values: ProgramFormValues): string =>
    JSON.stringify({
      ...toProgramInput(values, values.startDate ?? today),
      name: values.name.trim(),
      weekdays: [...values.weekdays].sort(),
    });
  return serializeValues(first) === serializeValues(second);
}
