import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";
import { useReducedMotion } from "react-native-reanimated";

import { ExerciseDemo } from "../../../components/figure/ExerciseDemo";
import { ANIMATION, buildCustomExercise, buildExercise } from "../../support/exerciseBuilders";
import { mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { renderScreen } from "../../support/render";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

const findFigure = () => screen.findByRole("img", { name: "Demonstration of Heel Slide" });

async function renderVideo() {
  const player = { play: jest.fn(), pause: jest.fn() };
  jest.mocked(useVideoPlayer).mockReturnValue(player as any);
  await renderScreen(<ExerciseDemo exercise={buildCustomExercise("video")} />);
  await screen.findByLabelText("Demonstration of Doorway Stretch");
  return player;
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

it("requests the prescribed side", async () => {
  mockFigures();
  await renderScreen(<ExerciseDemo exercise={buildExercise()} side="left" />);
  await findFigure();

  const request = mockApi.history.get.find(({ url }) => url?.includes("/heel-slide/animation"));
  expect(JSON.stringify([request?.url, request?.params])).toContain("left");
});

it("shows the start and end poses under Reduce Motion", async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  mockFigures();
  await renderScreen(<ExerciseDemo exercise={buildExercise()} />);

  expect(await findFigure()).toHaveTextContent("StartEnd");
});

it("offers a retry when the figure fails to load", async () => {
  mockApi.onGet(/animation/).replyOnce(500);
  mockApi.onGet(/animation/).replyOnce(200, ANIMATION);
  await renderScreen(<ExerciseDemo exercise={buildExercise()} />);

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await findFigure()).toBeOnTheScreen();
});

it("shows a custom photo from a local file", async () => {
  const { services } = await renderScreen(<ExerciseDemo exercise={buildCustomExercise()} />);

  expect(await screen.findByLabelText("Demonstration of Doorway Stretch")).toBeOnTheScreen();
  expect(services.files.download).toHaveBeenCalledWith("/media/media-1", "media-media-1.jpg");
});

it("plays a custom video from a local file", async () => {
  const player = await renderVideo();

  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(useVideoPlayer).toHaveBeenCalledWith("file:///media-media-1.mp4", expect.any(Function));
});

it("does not start a video under Reduce Motion", async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  expect((await renderVideo()).play).not.toHaveBeenCalled();
});

it("points to the written steps when there is no picture", async () => {
  await renderScreen(<ExerciseDemo exercise={buildExercise({ figureId: null })} />);

  expect(screen.getByText(/Follow the written steps/)).toBeOnTheScreen();
});
