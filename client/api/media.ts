import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import type { VideoThumbnail } from "expo-video";

import { useServices } from "../hooks/useServices";
import { getAuthorizationHeaders, resolveApiUrl } from "../services/apiConnection";
import type { PickedMedia, Services, UploadOptions } from "../services/types";
import { createVideoPoster } from "../services/videoPoster";
import type { Exercise, Media } from "./generated";

export type ExerciseMedia = Pick<Media, "id" | "url" | "thumbnailUrl" | "mediaType">;

/** A download from the API and the name under which it is stored. */
export interface MediaFile {
  apiPath: string;
  fileName: string;
}

export const VIDEO_FILE_EXTENSION = ".mp4";

export const mediaKeys = {
  file: (fileName: string) => ["media", "file", fileName] as const,
  poster: (mediaId: string) => ["media", "poster", mediaId] as const,
};

/** The content of a media id never changes, and a stored file needs no connection. */
const LOCAL_FILE_OPTIONS = {
  meta: { persist: false },
  networkMode: "offlineFirst",
  staleTime: Infinity,
} as const;

export function getExerciseMedia(exercise: Exercise): ExerciseMedia | null {
  const { mediaId: id, mediaUrl: url, thumbnailUrl, mediaType } = exercise;
  return id && url && mediaType ? { id, url, thumbnailUrl, mediaType } : null;
}

export function getOriginalFile({ id, url, mediaType }: ExerciseMedia): MediaFile {
  // AVPlayer selects its parser by the file's extension.
  const extension = mediaType === "video" ? VIDEO_FILE_EXTENSION : ".jpg";
  return { apiPath: url, fileName: `media-${id}${extension}` };
}

/** Null for a video, whose poster is made on the phone. */
export function getThumbnailFile({ id, thumbnailUrl }: ExerciseMedia): MediaFile | null {
  return thumbnailUrl ? { apiPath: thumbnailUrl, fileName: `media-${id}-thumbnail.jpg` } : null;
}

export function createMediaFileOptions(
  { files }: Services,
  { apiPath, fileName }: MediaFile,
): UseQueryOptions<string> {
  return {
    ...LOCAL_FILE_OPTIONS,
    queryKey: mediaKeys.file(fileName),
    queryFn: async () => (await files.findUri(fileName)) ?? files.download(apiPath, fileName),
  };
}

/** The local URI of `file`, which is downloaded on first use. */
export function useMediaFileQuery(file: MediaFile): UseQueryResult<string> {
  return useQuery(createMediaFileOptions(useServices(), file));
}

/** The first frame of a video. Unless the video is stored, it is read with range requests. */
export function useVideoPosterQuery(media: ExerciseMedia): UseQueryResult<VideoThumbnail> {
  const { files } = useServices();
  return useQuery({
    ...LOCAL_FILE_OPTIONS,
    queryKey: mediaKeys.poster(media.id),
    async queryFn() {
      const uri = await files.findUri(getOriginalFile(media).fileName);
      return createVideoPoster(
        uri ?? { uri: resolveApiUrl(media.url), headers: getAuthorizationHeaders() },
      );
    },
  });
}

export function uploadMediaFile(
  { files }: Services,
  media: PickedMedia,
  options: UploadOptions,
): Promise<Media> {
  return files.upload<Media>("/media", media, options);
}
