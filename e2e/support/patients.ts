import type { Api, ProgramOptions } from "./api";

export const PRESCRIPTIONS = [
  { exercise: "Glute Bridge", sets: 3, reps: 10, holdSeconds: 5 },
  { exercise: "Heel Slide", sets: 3, reps: 12, holdSeconds: 0, bodySide: "each" },
  { exercise: "Straight Leg Raise", sets: 2, reps: 10, holdSeconds: 0, bodySide: "right" },
];

/** A 60-character name and 30 exercises, each at the largest dose. */
export const HARD_DATA_PROGRAM = {
  name: "Right total knee replacement, weeks 3–6, home and pool phase",
  precautions: "No kneeling or twisting on the right knee. Use your frame on the stairs.",
  prescriptions: Array.from({ length: 30 }, (_, index) => ({
    ...PRESCRIPTIONS[(index + 1) % PRESCRIPTIONS.length],
    sets: 10,
    reps: 50,
    holdSeconds: 120,
    resistance: "green band, doubled",
    note: "Keep the movement small for now and stop before the knee starts to pull.",
  })),
};

/** A linked patient with a daily program, whose fields `program` overrides. */
export async function createPatientWithProgram(api: Api, program: ProgramOptions = {}) {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    prescriptions: PRESCRIPTIONS,
    ...program,
  });
  return patient;
}
