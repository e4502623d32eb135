import { waitFor } from "@testing-library/react-native";

import { usePrefetchProgramMedia } from "../../hooks/usePrefetchProgramMedia";
import { buildCustomExercise, buildPrescription, buildProgram } from "../support/exerciseBuilders";
import { createFakeServices } from "../support/fakeServices";
import { mockFigures } from "../support/mockFigures";
import { renderHookWithProviders, setOnline } from "../support/render";

const PROGRAM = buildProgram({
  prescriptions: [
    buildPrescription({ bodySide: "each" }),
    buildPrescription({ exercise: buildCustomExercise("image") }),
  ],
});

const EXPECTED_FILE_NAMES = [
  "figure-thumbnails.json",
  "figure-heel-slide-left.json",
  "figure-heel-slide-right.json",
  "media-media-1.jpg",
  "media-media-1-thumbnail.jpg",
];

async function prefetch(services = createFakeServices()) {
  mockFigures();
  await renderHookWithProviders(() => usePrefetchProgramMedia(PROGRAM), { services });
  return services.files;
}

function waitForExpectedFiles(files: ReturnType<typeof createFakeServices>["files"]) {
  return waitFor(async () =>
    expect(await files.listNames()).toEqual(expect.arrayContaining(EXPECTED_FILE_NAMES)),
  );
}

it("stores the figures of both prescribed sides, and the photos", async () => {
  await waitForExpectedFiles(await prefetch());
});

it("downloads once the connection returns", async () => {
  await setOnline(false);
  const files = await prefetch();
  expect(files.download).not.toHaveBeenCalled();

  await setOnline(true);

  await waitForExpectedFiles(files);
});

it("removes a video that the program no longer has", async () => {
  const services = createFakeServices();
  await services.files.writeText("media-old.mp4", "");

  const files = await prefetch(services);

  await waitFor(() => expect(files.remove.mock.calls).toEqual([["media-old.mp4"]]));
});
