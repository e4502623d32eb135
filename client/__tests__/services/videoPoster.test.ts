import { createVideoPlayer } from "expo-video";

import { createVideoPoster } from "../../services/videoPoster";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

function mockPlayer() {
  const player = {
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player as any);
  return player;
}

it("returns the first frame of the source", async () => {
  const player = mockPlayer();
  player.generateThumbnailsAsync.mockResolvedValue(["frame"]);

  await expect(createVideoPoster("file:///clip.mp4")).resolves.toBe("frame");
  expect(player.replaceAsync).toHaveBeenCalledWith("file:///clip.mp4");
});

it("releases the player when the video cannot be read", async () => {
  const player = mockPlayer();
  player.generateThumbnailsAsync.mockRejectedValue(new Error("unreadable"));

  await expect(createVideoPoster("file:///clip.mp4")).rejects.toThrow("unreadable");
  expect(player.release).toHaveBeenCalled();
});
