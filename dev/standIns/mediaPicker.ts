import { launchImageLibraryAsync } from "expo-image-picker";

import type { MediaPicker } from "../../client/services/types";

/** Opens the browser's file chooser and passes the file on unchanged. */
export const browserMediaPicker: MediaPicker = {
  async pick() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images", "videos"] });
    const file = assets?.[0]?.file;
    if (!file) return { status: "cancelled" };
    return {
      status: "picked",
      media: {
        uri: URL.createObjectURL(file),
        mediaType: file.type.startsWith("video/") ? "video" : "image",
        mimeType: file.type,
        fileName: file.name,
        byteCount: file.size,
      },
    };
  },
};
