import { speak, stop } from "expo-speech";

import { speakCue } from "../../services/speech";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

it("stops the previous cue before it speaks", async () => {
  await speakCue("Hold");
  expect(speak).toHaveBeenCalledWith("Hold", expect.objectContaining({ language: "en" }));
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});
