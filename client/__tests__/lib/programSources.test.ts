import { randomUUID } from "node:crypto";

import { EMPTY_PROGRAM_VALUES, toProgramFormValues } from "../../lib/programForm";
import {
  applySource,
  copyProgram,
  copyTemplate,
  toSaveTemplateRequest,
} from "../../lib/programSources";
import { buildExercise, buildPrescription, buildProgram } from "../support/exerciseBuilders";

const PROGRAM = buildProgram({
  precautions: "No kneeling",
  prescriptions: [
    buildPrescription({ bodySide: "left", note: "Mind the scar", resistance: "red band" }),
    buildPrescription({ exercise: buildExercise({ name: "Bird Dog" }), bodySide: "each" }),
  ],
});

const listSides = (items: { bodySide?: string | null }[]) => items.map((item) => item.bodySide);

describe("copyProgram", () => {
  it("carries no note or precaution", () => {
    const copy = copyProgram(PROGRAM, "patient-2", randomUUID);

    expect(JSON.stringify(copy)).not.toMatch(/Mind the scar|No kneeling/);
  });

  it("gives each prescription a new key", () => {
    const copy = copyProgram(PROGRAM, "patient-1", () => "new-key");

    expect(copy.prescriptions.map((item) => item.prescriptionKey)).toEqual(["new-key", "new-key"]);
  });

  it("drops left and right for another patient", () => {
    expect(listSides(copyProgram(PROGRAM, "patient-2", randomUUID).prescriptions)).toEqual([
      null,
      "each",
    ]);
  });

  it("keeps the sides for the same patient", () => {
    expect(listSides(copyProgram(PROGRAM, "patient-1", randomUUID).prescriptions)).toEqual([
      "left",
      "each",
    ]);
  });
});

describe("copyTemplate", () => {
  it("omits an exercise that has left the library", () => {
    const dose = { sets: 2, reps: 8, holdSeconds: 5 };
    const template = {
      id: "template-1",
      name: "Knee",
      isBuiltIn: false,
      region: null,
      weekdays: [2],
      sessionsPerDay: 1,
      items: [
        { exerciseId: "archived", ...dose },
        { exerciseId: "heel-slide", ...dose },
      ],
    };

    expect(copyTemplate(template, [buildExercise()], randomUUID).prescriptions).toMatchObject([
      { exercise: { id: "heel-slide" }, ...dose },
    ]);
  });
});

describe("applySource", () => {
  const source = copyProgram(PROGRAM, "patient-2", randomUUID);

  it("keeps a name and days that were entered first", () => {
    const values = { ...EMPTY_PROGRAM_VALUES, name: "Mine", weekdays: [0] };

    expect(applySource(values, source)).toMatchObject({ name: "Mine", weekdays: [0] });
  });

  it("replaces the name and days of an earlier source", () => {
    const values = applySource(EMPTY_PROGRAM_VALUES, { ...source, name: "First", weekdays: [0] });

    expect(applySource(values, source)).toMatchObject({ name: PROGRAM.name, weekdays: [1, 3, 5] });
  });
});

describe("toSaveTemplateRequest", () => {
  it("keeps the doses and nothing that is specific to the patient", () => {
    const request = toSaveTemplateRequest(toProgramFormValues(PROGRAM), "Knee");

    expect(request.items[0]).toMatchObject({ sets: 3, resistance: "red band", bodySide: null });
    expect(JSON.stringify(request)).not.toMatch(/Mind the scar|No kneeling/);
  });
});
