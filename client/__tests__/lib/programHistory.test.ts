import { listPrescribedExercises, listVersionChanges } from "../../lib/programHistory";
import { buildExercise, buildPrescription, buildProgram } from "../support/exerciseBuilders";

const heelSlide = buildPrescription();
const miniSquat = buildPrescription({ exercise: buildExercise({ name: "Mini Squat" }) });
const firstVersion = buildProgram({ status: "archived", prescriptions: [heelSlide] });

test.each([
  ["Heel Slide: Reps 10 → 12", { prescriptions: [{ ...heelSlide, reps: 12 }] }],
  ["Mini Squat: 3 × 10", { prescriptions: [heelSlide, miniSquat] }],
  ["Heel Slide removed", { prescriptions: [] }],
  ["Days: Mon, Wed, Fri → Tue, Thu", { weekdays: [2, 4] }],
  ["Precautions changed", { precautions: "No kneeling" }],
  [
    "Heel Slide: progression suggestions off",
    { prescriptions: [{ ...heelSlide, progressionEnabled: false }] },
  ],
])('a version lists "%s"', (expected, overrides) => {
  const changes = listVersionChanges({ ...firstVersion, version: 2, ...overrides }, firstVersion);
  expect(changes.map(({ text }) => text)).toEqual([expected]);
});

test("a removed exercise stays listed after the current ones", () => {
  const items = listPrescribedExercises([
    buildProgram({ prescriptions: [miniSquat] }),
    { ...firstVersion, prescriptions: [heelSlide, miniSquat] },
  ]);
  expect(items).toEqual([
    { prescription: miniSquat, isCurrent: true },
    { prescription: heelSlide, isCurrent: false },
  ]);
});
