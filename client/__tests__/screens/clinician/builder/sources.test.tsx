import { screen, waitFor } from "@testing-library/react-native";

import { pressControl } from "../../../support/formActions";
import { mockApi } from "../../../support/mockApi";
import { buildPatientOverview } from "../../../support/clinicianBuilders";
import { ACTIVE_PROGRAM, listRowNames, renderBuilder, saveProgram } from "./renderBuilder";

const TEMPLATE = {
  id: "template-1",
  name: "Knee: early mobility",
  isBuiltIn: false,
  region: null,
  weekdays: [2, 4],
  sessionsPerDay: 2,
  items: [{ exerciseId: "heel-slide", sets: 2, reps: 15, holdSeconds: 0 }],
};

async function openTemplates() {
  mockApi.onGet("/templates").reply(200, [TEMPLATE]);
  await renderBuilder("new");
  await pressControl(/^A template/);
}

it("assigns a template without further input", async () => {
  await openTemplates();

  await pressControl(/^Knee: early mobility/);

  expect((await saveProgram()).body.program).toMatchObject({
    name: TEMPLATE.name,
    weekdays: [2, 4],
    sessionsPerDay: 2,
    prescriptions: [{ dose: TEMPLATE.items[0] }],
  });
});

it("hides the templates of other regions until the filter is cleared", async () => {
  await openTemplates();
  await screen.findByText(TEMPLATE.name);

  await pressControl("Neck");
  expect(screen.queryByText(TEMPLATE.name)).not.toBeOnTheScreen();

  await pressControl("Show all templates");
  expect(screen.getByText(TEMPLATE.name)).toBeOnTheScreen();
});

it("deletes one's own template after confirmation", async () => {
  mockApi.onDelete("/templates/template-1").reply(204);
  await openTemplates();

  await pressControl("Delete template Knee: early mobility");
  await pressControl("Delete");

  expect(await screen.findByText("No templates match")).toBeOnTheScreen();
});

it("starts from the current program, which can be undone", async () => {
  await renderBuilder("new", ACTIVE_PROGRAM);

  await pressControl(/^The current program/);
  expect(listRowNames()).toHaveLength(3);

  await pressControl("Undo");
  expect(listRowNames()).toEqual([]);
});

it("copies another patient's program without notes or precautions", async () => {
  const program = { ...ACTIVE_PROGRAM, id: "program-9", patientId: "patient-2" };
  mockApi.onGet("/programs/program-9").reply(200, program);
  mockApi
    .onGet("/patients")
    .reply(200, [buildPatientOverview({ id: "patient-2", displayName: "Owen Price", program })]);
  await renderBuilder("new");

  await pressControl(/^Another patient’s program/);
  await pressControl(/Owen Price/);
  await waitFor(() => expect(listRowNames()).toHaveLength(3));

  expect((await saveProgram()).body.program).toMatchObject({
    precautions: null,
    prescriptions: [{ note: null }, { note: null }, { note: null }],
  });
});

it("saves the program as one's own template", async () => {
  mockApi.onPut(/^\/templates\//).reply(200, TEMPLATE);
  await renderBuilder("edit", ACTIVE_PROGRAM);

  await pressControl("Program actions");
  await pressControl("Save as a template");
  await pressControl("Save template");

  expect(await screen.findByText("Template saved")).toBeOnTheScreen();
  expect(JSON.parse(mockApi.history.put[0].data)).toMatchObject({
    name: ACTIVE_PROGRAM.name,
    weekdays: [1, 3, 5],
  });
});
