import { ANIMATION, DRAWING } from "./exerciseBuilders";
import { mockApi } from "./mockApi";

/** Answers the figure requests that `ExerciseThumbnail` and `ExerciseDemo` make. */
export function mockFigures() {
  mockApi.onGet("/figures/thumbnails").reply(200, [{ figureId: "heel-slide", drawing: DRAWING }]);
  mockApi.onGet(/^\/figures\/.+\/animation/).reply(200, ANIMATION);
}
