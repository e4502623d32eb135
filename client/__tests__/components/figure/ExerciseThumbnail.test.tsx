import { screen, waitFor } from "@testing-library/react-native";

import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { buildExercise, DRAWING } from "../../support/exerciseBuilders";
import { mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

jest.mock("../../../components/figure/FigureSilhouette", () => ({
  FigureSilhouette: "FigureSilhouette",
}));

const countSilhouettes = () =>
  screen.container.queryAll(({ type }) => type === "FigureSilhouette").length;

it("shows a silhouette until the figure is downloaded", async () => {
  const response = Promise.withResolvers();
  mockApi.onGet("/figures/thumbnails").reply(() => response.promise);
  await renderScreen(<ExerciseThumbnail exercise={buildExercise()} />);
  expect(countSilhouettes()).toBe(1);

  response.resolve([200, [{ figureId: "heel-slide", drawing: DRAWING }]]);

  await waitFor(() => expect(countSilhouettes()).toBe(0));
});
