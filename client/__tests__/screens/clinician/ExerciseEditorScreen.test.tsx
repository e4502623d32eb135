import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createNetworkError } from "../../../lib/apiError";
import { ExerciseEditorScreen } from "../../../screens/clinician/exerciseEditor/ExerciseEditorScreen";
import { buildUser } from "../../support/builders";
import { buildCustomExercise, buildExercise } from "../../support/exerciseBuilders";
import { pressControl } from "../../support/formActions";
import { mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

const MIB = 1024 * 1024;
const UPLOADED_VIDEO = {
  id: "media-2",
  url: "/media/media-2",
  thumbnailUrl: null,
  mediaType: "video",
};

const getSaveButton = () => screen.getByRole("button", { name: "Save exercise" });

function renderEditor(params?: object) {
  return renderScreen(ExerciseEditorScreen, { user: buildUser({ role: "clinician" }), params });
}

async function renderFilledForm() {
  const result = await renderEditor();
  await userEvent.paste(screen.getByLabelText("Name"), " Doorway Stretch ");
  await userEvent.press(screen.getByRole("radio", { name: "Shoulder" }));
  await userEvent.paste(screen.getByLabelText("Get ready, step 1"), "Stand in a doorway.");
  await userEvent.paste(screen.getByLabelText("Do the exercise, step 1"), "Lean forwards.");
  return result;
}

function pickVideo({ services }: Awaited<ReturnType<typeof renderEditor>>, byteCount: number) {
  services.mediaPicker.pick.mockResolvedValue({
    status: "picked",
    media: { uri: "file:///clip.mp4", mediaType: "video", mimeType: "video/mp4", byteCount },
  });
  return pressControl("Choose from camera roll");
}

async function saveExercise() {
  mockApi.onPut(/^\/exercises\//).reply(200, buildCustomExercise());
  await pressControl("Save exercise");
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  const [{ url, data }] = mockApi.history.put;
  return { url, body: JSON.parse(data) };
}

describe("the form", () => {
  it("saves trimmed text without blank steps", async () => {
    await renderFilledForm();
    await pressControl("Add a step to Get ready");

    expect((await saveExercise()).body).toEqual({
      name: "Doorway Stretch",
      region: "shoulder",
      setupCues: ["Stand in a doorway."],
      performanceCues: ["Lean forwards."],
      mediaId: null,
      figureId: null,
    });
  });

  it("names each missing part", async () => {
    await renderEditor();

    await pressControl("Save exercise");

    expect(await screen.findByText("Give the exercise a name")).toBeOnTheScreen();
    expect(screen.getByText("Choose a body region")).toBeOnTheScreen();
    expect(screen.getAllByText("Write at least one step")).toHaveLength(2);
  });

  it("keeps the input when saving fails", async () => {
    mockApi.onPut(/^\/exercises\//).networkError();
    await renderFilledForm();

    await pressControl("Save exercise");

    expect(await screen.findByText("Couldn't save, retry")).toBeOnTheScreen();
    expect(screen.getByLabelText("Get ready, step 1")).toHaveDisplayValue("Stand in a doorway.");
  });

  it("asks before discarding input", async () => {
    const { goBack } = await renderFilledForm();

    await goBack();

    expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  });

  it("saves a copy of a built-in exercise under a new id, with its figure", async () => {
    mockApi.onGet("/exercises/heel-slide").reply(200, buildExercise());
    await renderEditor({ sourceExerciseId: "heel-slide" });

    const { url, body } = await saveExercise();

    expect(url).not.toBe("/exercises/heel-slide");
    expect(body).toMatchObject({ name: "Heel Slide (copy)", figureId: "heel-slide" });
  });

  it("edits a custom exercise under its own id, with its photo", async () => {
    mockApi.onGet("/exercises/doorway-stretch").reply(200, buildCustomExercise());
    await renderEditor({ exerciseId: "doorway-stretch" });

    expect(await saveExercise()).toMatchObject({
      url: "/exercises/doorway-stretch",
      body: { mediaId: "media-1" },
    });
  });
});

describe("media", () => {
  it.each([
    ["700 MiB", 700 * MIB, /That video is 700 MB/],
    ["one byte over the limit", 200 * MIB + 1, /That video is 201 MB/],
  ])(
    "refuses a video of %s before reading it, and keeps the form",
    async (_size, byteCount, message) => {
      const editor = await renderFilledForm();

      await pickVideo(editor, byteCount);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(editor.services.files.upload).not.toHaveBeenCalled();
      expect(screen.getByLabelText("Name")).toHaveDisplayValue(/Doorway Stretch/);
    },
  );

  it.each([
    ["3 MB", 3_000_000],
    ["exactly the limit", 200 * MIB],
  ])("uploads a video of %s and attaches it", async (_size, byteCount) => {
    const editor = await renderFilledForm();
    editor.services.files.upload.mockResolvedValue(UPLOADED_VIDEO);

    await pickVideo(editor, byteCount);
    await screen.findByRole("img", { name: "Your video" });

    expect((await saveExercise()).body.mediaId).toBe("media-2");
  });

  it("shows progress and holds back Save until the upload is cancelled", async () => {
    const editor = await renderFilledForm();
    editor.services.files.upload.mockReturnValue(new Promise(() => undefined));
    await pickVideo(editor, MIB);
    const { onProgress, signal } = editor.services.files.upload.mock.calls[0][2];

    await act(async () => onProgress(0.4));
    expect(screen.getByText("Uploading, 40%")).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();

    await pressControl("Cancel upload");
    expect(signal.aborted).toBe(true);
    expect(getSaveButton()).toBeEnabled();
  });

  it("retries a failed upload without choosing the file again", async () => {
    const editor = await renderEditor();
    editor.services.files.upload
      .mockRejectedValueOnce(createNetworkError(null))
      .mockResolvedValueOnce(UPLOADED_VIDEO);
    await pickVideo(editor, MIB);

    await pressControl("Retry");

    expect(await screen.findByRole("img", { name: "Your video" })).toBeOnTheScreen();
    expect(editor.services.mediaPicker.pick).toHaveBeenCalledTimes(1);
  });

  it("leads to the system settings after a denied permission", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const { services } = await renderEditor();
    services.mediaPicker.pick.mockResolvedValue({ status: "denied" });

    await pressControl("Choose from camera roll");
    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });
});
