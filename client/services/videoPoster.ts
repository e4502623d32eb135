import { createVideoPlayer, type VideoSource, type VideoThumbnail } from "expo-video";

const POSTER_WIDTH_PIXELS = 480;

/** Extracts the first frame of a video as a native image that expo-image can show. */
export async function createVideoPoster(source: VideoSource): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(source);
    const [poster] = await player.generateThumbnailsAsync([0], { maxWidth: POSTER_WIDTH_PIXELS });
    if (!poster) {
      throw new Error("generateThumbnailsAsync returned no frame for time 0");
    }
    return poster;
  } finally {
    player.release();
  }
}
