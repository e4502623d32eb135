import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { LibraryScreen } from "../../../screens/clinician/library/LibraryScreen";
import { buildUser } from "../../support/builders";
import { buildExercise } from "../../support/exerciseBuilders";
import { pressControl } from "../../support/formActions";
import { mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { renderScreen } from "../../support/render";

const EXERCISES = [
  buildExercise({ name: "Wall Slide", region: "shoulder", position: "standing" }),
  buildExercise({ name: "Heel Slide" }),
  buildExercise({ name: "Bird Dog", region: "back" }),
];

const user = buildUser({ role: "clinician" });

function expectExercises(expectedNames: string[]) {
  return waitFor(() =>
    expect(
      screen
        .getAllByRole("checkbox", { name: /^Star / })
        .map((star) => star.props.accessibilityLabel),
    ).toEqual(expectedNames.map((name) => `Star ${name}`)),
  );
}

async function renderLibrary() {
  mockFigures();
  mockApi.onGet("/exercises").reply(200, EXERCISES);
  mockApi.onGet("/stars").reply(200, []);
  const result = await renderScreen(LibraryScreen, { user });
  await expectExercises(["Bird Dog", "Heel Slide", "Wall Slide"]);
  return result;
}

it("moves a starred exercise to the top before the server answers", async () => {
  mockApi.onPut("/stars/wall-slide").reply(() => new Promise(() => undefined));
  await renderLibrary();

  await pressControl("Star Wall Slide", "checkbox");

  await expectExercises(["Wall Slide", "Bird Dog", "Heel Slide"]);
  expect(screen.getByRole("checkbox", { name: "Star Wall Slide" })).toBeChecked();
});

it("reverts a star that could not be saved, and says so", async () => {
  mockApi.onPut("/stars/wall-slide").networkError();
  await renderLibrary();

  await pressControl("Star Wall Slide", "checkbox");

  expect(await screen.findByText("Couldn't save, retry")).toBeOnTheScreen();
  await expectExercises(["Bird Dog", "Heel Slide", "Wall Slide"]);
});

it("combines the search with a region", async () => {
  await renderLibrary();

  await userEvent.type(screen.getByLabelText("Search exercises"), "slide");
  await pressControl("Knee");

  await expectExercises(["Heel Slide"]);
});

it("filters by position", async () => {
  await renderLibrary();

  await pressControl("Filters");
  await pressControl("Standing", "checkbox");
  await pressControl("Show 1 exercise");

  await expectExercises(["Wall Slide"]);
});

it("offers to clear a search that matches nothing", async () => {
  await renderLibrary();
  await userEvent.type(screen.getByLabelText("Search exercises"), "zz");

  await pressControl("Clear search and filters");

  await expectExercises(["Bird Dog", "Heel Slide", "Wall Slide"]);
});

it("lists every region in the colour key", async () => {
  await renderLibrary();

  await pressControl("Colour key");

  expect(screen.getAllByRole("listitem")).toHaveLength(8);
});

it("opens an exercise", async () => {
  const { getCurrentRoute } = await renderLibrary();

  await pressControl("Bird Dog, Back");

  expect(getCurrentRoute()).toEqual({ name: "ExerciseDetail", params: { exerciseId: "bird-dog" } });
});

it("offers a retry when the library fails to load", async () => {
  mockApi.onGet("/exercises").replyOnce(500);
  mockApi.onGet("/exercises").replyOnce(200, EXERCISES);
  await renderScreen(LibraryScreen, { user });

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  await expectExercises(["Bird Dog", "Heel Slide", "Wall Slide"]);
});
