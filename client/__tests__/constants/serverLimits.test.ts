import openApi from "../../../server/openapi.json";
import { EQUIPMENT, EXERCISE_LIMITS, POSITIONS } from "../../constants/exercises";
import { PROGRAM_LIMITS } from "../../constants/programs";

const schemas: Record<string, any> = openApi.components.schemas;

const getRange = ({ minimum, maximum }: any) => ({ min: minimum, max: maximum });

it("limits a program as the API does", () => {
  const program = schemas.ProgramInput.properties;
  const dose = schemas.ExerciseDose.properties;

  expect(PROGRAM_LIMITS).toMatchObject({
    nameLength: program.name.maxLength,
    precautionsLength: program.precautions.maxLength,
    prescriptionCount: program.prescriptions.maxItems,
    sessionsPerDay: getRange(program.sessionsPerDay),
    sets: getRange(dose.sets),
    reps: getRange(dose.reps),
    holdSeconds: getRange(dose.holdSeconds),
    restSeconds: getRange(dose.restSeconds),
    resistanceLength: dose.resistance.maxLength,
    noteLength: schemas.PrescriptionInput.properties.note.maxLength,
  });
});

it("limits a custom exercise as the API does", () => {
  const { name, setupCues } = schemas.SaveExerciseRequest.properties;

  expect(EXERCISE_LIMITS).toMatchObject({
    nameLength: name.maxLength,
    cueCount: setupCues.maxItems,
  });
});

it("offers every position and piece of equipment as a filter", () => {
  expect(new Set(POSITIONS)).toEqual(new Set(schemas.Position.enum));
  expect(new Set(EQUIPMENT)).toEqual(new Set(schemas.Equipment.enum));
});
