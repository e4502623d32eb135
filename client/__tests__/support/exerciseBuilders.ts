import type { Animation, Drawing, Exercise, Prescription, Program } from "../../api/generated";

/** A built-in exercise whose id and figure id derive from its name: "heel-slide". */
export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  const name = overrides.name ?? "Heel Slide";
  const id = name.toLowerCase().replace(/\s+/g, "-");
  return {
    id,
    ownerId: null,
    isBuiltIn: true,
    name,
    region: "knee",
    setupCues: ["Lie on your back.", "Straighten both legs."],
    performanceCues: ["Slide your heel towards you.", "Slide it back slowly."],
    otherNames: [],
    position: "supine",
    equipment: ["mat"],
    muscles: ["hamstrings"],
    hasSides: true,
    defaultDose: { sets: 3, reps: 10, holdSeconds: 0 },
    figureId: id,
    mediaId: null,
    mediaUrl: null,
    mediaType: null,
    thumbnailUrl: null,
    archived: false,
    ...overrides,
  };
}

/** An exercise that the clinician "clinician-1" made, with a photo or a video. */
export function buildCustomExercise(mediaType: "image" | "video" = "image"): Exercise {
  return buildExercise({
    name: "Doorway Stretch",
    region: "shoulder",
    ownerId: "clinician-1",
    isBuiltIn: false,
    position: null,
    equipment: [],
    muscles: [],
    figureId: null,
    mediaId: "media-1",
    mediaUrl: "/media/media-1",
    mediaType,
    thumbnailUrl: mediaType === "image" ? "/media/media-1/thumbnail" : null,
  });
}

export function buildPrescription(overrides: Partial<Prescription> = {}): Prescription {
  const exercise = overrides.exercise ?? buildExercise();
  return {
    id: `prescription-${exercise.id}`,
    prescriptionKey: `key-${exercise.id}`,
    exerciseId: exercise.id,
    exercise,
    order: 0,
    sets: 3,
    reps: 10,
    holdSeconds: 0,
    bodySide: null,
    resistance: null,
    restSeconds: null,
    note: null,
    progressionEnabled: true,
    ...overrides,
  };
}

export function buildProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: "program-1",
    seriesId: "program-1",
    version: 1,
    patientId: "patient-1",
    clinicianId: "clinician-1",
    clinicianName: "Dana Okafor",
    status: "active",
    name: "Knee, weeks 3–6",
    weekdays: [1, 3, 5],
    sessionsPerDay: 1,
    precautions: null,
    startDate: "2027-01-04",
    effectiveFrom: "2027-01-04",
    createdAt: "2027-01-04T09:00:00Z",
    prescriptions: [buildPrescription()],
    ...overrides,
  };
}

export const DRAWING: Drawing = {
  width: 960,
  height: 720,
  shapes: [{ role: "highlight", shade: 0, path: "M0 0L100 0L100 100Z" }],
};

/** One triangle that moves 100 units to the right. */
export const ANIMATION: Animation = {
  width: 960,
  height: 720,
  isCyclic: false,
  durationMs: 2000,
  shapes: [{ role: "highlight", shade: 0, offset: 0, pointCount: 3 }],
  frames: [
    { coordinates: [0, 0, 100, 0, 100, 100], drawOrder: [0] },
    { coordinates: [100, 0, 200, 0, 200, 100], drawOrder: [0] },
  ],
};
