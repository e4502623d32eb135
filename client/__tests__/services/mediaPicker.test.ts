import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { mediaPicker } from "../../services/mediaPicker";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 300_000 })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  VideoExportPreset: { H264_1280x720: "H.264 at 720p" },
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const resize = jest.fn();

function pickAsset(asset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: asset && [asset] });
  return mediaPicker.pick();
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({
      saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
    }),
  });
});

test("turns a HEIC photo into a JPEG", async () => {
  const { media } = await pickAsset({
    type: "image",
    uri: "file:///IMG_1.HEIC",
    width: 800,
    height: 600,
  });
  expect(media).toMatchObject({
    uri: "file:///converted.jpeg",
    mimeType: "image/jpeg",
    byteCount: 300_000,
  });
  expect(resize).not.toHaveBeenCalled();
});

test("scales a large photo by its long edge", async () => {
  await pickAsset({ type: "image", uri: "file:///IMG_1.HEIC", width: 3024, height: 4032 });
  expect(resize).toHaveBeenCalledWith({ height: 2048 });
});

test("reports a video's size without reading it", async () => {
  const fileSize = 700 * 2 ** 20;
  const { media } = await pickAsset({
    type: "video",
    uri: "file:///clip.mov",
    mimeType: "video/quicktime",
    fileSize,
  });
  expect(media).toMatchObject({ uri: "file:///clip.mov", mediaType: "video", byteCount: fileSize });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test("asks iOS for an H.264 copy of a video", async () => {
  await pickAsset(null);
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    videoExportPreset: "H.264 at 720p",
  });
});

test("reports a cancelled picker", async () => {
  expect(await pickAsset(null)).toEqual({ status: "cancelled" });
});

test("a denied permission stops the picker on iOS only", async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickAsset(null)).toEqual({ status: Platform.OS === "ios" ? "denied" : "cancelled" });
});
