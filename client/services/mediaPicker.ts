import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import type { MediaPicker, PickedMedia } from "./types";

const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes any photo, HEIC included, as an upright JPEG without metadata. */
async function convertPhoto(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE_PIXELS) {
    const longEdge = asset.width >= asset.height ? "width" : "height";
    context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return {
    uri,
    mediaType: "image",
    mimeType: "image/jpeg",
    fileName: "photo.jpg",
    byteCount: new File(uri).size,
  };
}

function describeVideo(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  return {
    uri: asset.uri,
    mediaType: "video",
    mimeType: asset.mimeType ?? "video/mp4",
    fileName: asset.fileName ?? "video.mp4",
    byteCount: asset.fileSize ?? new File(asset.uri).size,
  };
}

export const mediaPicker: MediaPicker = {
  async pick() {
    // Android's photo picker has no permission to ask for.
    if (Platform.OS === "ios") {
      const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
      if (!granted) return { status: "denied" };
    }

    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      // Without a preset iOS returns the original whatever the mode. That is usually HEVC, which
      // some Android phones cannot play.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
    const asset = assets?.[0];
    if (!asset) return { status: "cancelled" };
    const media = asset.type === "video" ? describeVideo(asset) : await convertPhoto(asset);
    return { status: "picked", media };
  },
};
