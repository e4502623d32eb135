import openApi from "../../../server/openapi.json";
import { EQUIPMENT, EXERCISE_LIMITS, POSITIONS } from "../../constants/exercises";
import { PROGRAM_LIMITS } from "../../constants/programs";
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "../../lib/accountSchemas";
import { MAX_JOURNAL_NOTES_LENGTH } from "../../lib/journalForm";
import { MAX_MESSAGE_LENGTH } from "../../lib/messages";
import { MAX_LOG_NOTE_LENGTH, SKIP_REASONS } from "../../lib/writes";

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

it("limits the account forms as the API does", () => {
  expect(schemas.SignUpRequest.properties).toMatchObject({
    displayName: { maxLength: MAX_NAME_LENGTH },
    password: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
  });
});

it.each([
  ["SendMessageRequest", "text", MAX_MESSAGE_LENGTH],
  ["SaveLogRequest", "note", MAX_LOG_NOTE_LENGTH],
  ["SaveJournalEntryRequest", "notes", MAX_JOURNAL_NOTES_LENGTH],
])("limits %s.%s as the API does", (schemaName, field, maxLength) => {
  expect(schemas[schemaName].properties[field].maxLength).toBe(maxLength);
});

it("offers the skip reasons that the API accepts", () => {
  expect(new Set(SKIP_REASONS)).toEqual(new Set(schemas.SkipReason.enum));
});

it("offers every position and piece of equipment as a filter", () => {
  expect(new Set(POSITIONS)).toEqual(new Set(schemas.Position.enum));
  expect(new Set(EQUIPMENT)).toEqual(new Set(schemas.Equipment.enum));
});
