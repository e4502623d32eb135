import { waitFor } from "@testing-library/react-native";

import { useExercisesQuery } from "../../api/exercises";
import { buildExercise } from "../support/exerciseBuilders";
import { createFakeServices } from "../support/fakeServices";
import { mockApi } from "../support/mockApi";
import { renderHookWithProviders, setOnline } from "../support/render";

const EXERCISES = [buildExercise()];

/** Starts the app with an empty query cache, and waits until the query has settled. */
async function launch(services: ReturnType<typeof createFakeServices>) {
  const { result, unmount } = await renderHookWithProviders(() => ({ ...useExercisesQuery() }), {
    services,
  });
  await waitFor(() => expect(result.current.isFetched && !result.current.isFetching).toBe(true));
  await unmount();
  return result.current;
}

async function launchOnce() {
  const services = createFakeServices();
  mockApi.onGet("/exercises").replyOnce(200, EXERCISES, { etag: '"v1"' });
  await launch(services);
  return services;
}

it("revalidates the stored response with its ETag", async () => {
  const services = await launchOnce();
  mockApi.onGet("/exercises").reply(304);

  const query = await launch(services);

  expect(mockApi.history.get.at(-1)?.headers?.["If-None-Match"]).toBe('"v1"');
  expect(query).toMatchObject({ status: "success", data: EXERCISES });
});

it("replaces the stored response when it has changed", async () => {
  const services = await launchOnce();
  mockApi.onGet("/exercises").reply(200, [], { etag: '"v2"' });

  expect((await launch(services)).data).toEqual([]);
  expect(await services.files.readText("exercises.json")).toContain("v2");
});

it("reads the stored response after a cold start offline", async () => {
  const services = await launchOnce();
  mockApi.onGet("/exercises").networkError();
  await setOnline(false);

  expect((await launch(services)).data).toEqual(EXERCISES);
});

it("shows the response and reports the fault when the file cannot be written", async () => {
  const services = createFakeServices();
  const error = new Error("disk full");
  services.files.writeText.mockRejectedValue(error);
  mockApi.onGet("/exercises").reply(200, EXERCISES);

  expect((await launch(services)).data).toEqual(EXERCISES);
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error, "storeResource");
});
