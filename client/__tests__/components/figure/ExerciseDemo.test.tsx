import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";

import { ExerciseDemo } from "../../../components/figure/ExerciseDemo";
import { useIsMotionReduced } from "../../../hooks/useIsMotionReduced";
import { ANIMATION, buildCustomExercise, buildExercise } from "../../support/exerciseBuilders";
import { mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { renderScreen } from "../../support/render";

jest.mock("../../../hooks/useIsMotionReduced");
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

const findFigure = () => screen.findByRole("img", { name: "Demonstration of Heel Slide" });

async function renderVideo() {
  const player = { play: jest.fn(), pause: jest.fn() };
  jest.mocked(useVideoPlayer).mockReturnValue(player as any);
  await renderScreen(<ExerciseDemo exercise={buildCustomExercise("video")} />);
  await screen.findByLabelText("Demonstration of Doorway Stretch");
  return player;
}

beforeEach(() => jest.mocked(useIsMotionReduced).mockReturnValue(false));

it("requests the prescribed side", async () => {
  mockFigures();
  await renderScreen(<ExerciseDemo exercise={buildExercise()} side="left" />);
  await findFigure();

  const request = mockApi.history.get.find(({ url }) => url?.includes("/heel-slide/animation"));
  expect(JSON.stringify([request?.url, request?.params])).toContain("left");
});

it("shows the start and end poses under Reduce Motion", async () => {
  jest.mocked(useIsMotionReduced).mockReturnValue(true);
  mockFigures();
  await renderScreen(<ExerciseDemo exercise={buildExercise()} />);

  expect(await findFigure()).toHaveTextContent("StartEnd");
});

it("lets a looping figure be paused", async () => {
  mockFigures();
  await renderScreen(<ExerciseDemo exercise={buildExercise()} />);

  await userEvent.press(await screen.findByRole("button", { name: "Pause demonstration" }));

  expect(screen.getByRole("button", { name: "Play demonstration" })).toBeOnTheScreen();
});

it("has no pause button when the figure fails to load", async () => {
  mockApi.onGet(/animation/).reply(500);
  await renderScreen(<ExerciseDemo exercise={buildExercise()} />);
  await screen.findByRole("button", { name: "Retry" });

  expect(screen.queryByRole("button", { name: "Pause demonstration" })).toBeNull();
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

it("lets the screen sleep while a video loops", async () => {
  await renderVideo();
  const [, setUpPlayer] = jest.mocked(useVideoPlayer).mock.lastCall;
  const player = {};
  setUpPlayer(player);

  expect(player).toMatchObject({ loop: true, keepScreenOnWhilePlaying: false });
});

it("does not start a video under Reduce Motion", async () => {
  jest.mocked(useIsMotionReduced).mockReturnValue(true);

  expect((await renderVideo()).play).not.toHaveBeenCalled();
});

it("says so when there is no picture", async () => {
  await renderScreen(<ExerciseDemo exercise={buildExercise({ figureId: null })} />);

  expect(screen.getByText("No picture for this one.")).toBeOnTheScreen();
});
