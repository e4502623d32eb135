import { useEffect, useRef, useState } from "react";

import { uploadMediaFile, type ExerciseMedia } from "../../../api/media";
import { MEDIA_LIMITS_MIB } from "../../../constants/exercises";
import { useServices } from "../../../hooks/useServices";
import type { PickedMedia } from "../../../services/types";

const BYTES_PER_MIB = 1024 * 1024;

export type UploadState =
  | { status: "idle" }
  | { status: "permissionDenied" }
  | { status: "unreadable" }
  | { status: "tooLarge"; mediaType: PickedMedia["mediaType"]; sizeMib: number }
  | { status: "uploading"; progress: number }
  | { status: "failed"; file: PickedMedia; error: unknown };

export interface MediaUpload {
  /** The last successful upload. A failed or cancelled replacement leaves it unchanged. */
  media: ExerciseMedia | null;
  state: UploadState;
  pick: () => Promise<void>;
  upload: (file: PickedMedia) => Promise<void>;
  cancel: () => void;
  remove: () => void;
}

export function useMediaUpload(initialMedia: ExerciseMedia | null): MediaUpload {
  const services = useServices();
  const [media, setMedia] = useState(initialMedia);
  const [state, setState] = useState<UploadState>({ status: "idle" });
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function upload(file: PickedMedia): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const updateState = (nextState: UploadState): void => {
      if (!signal.aborted) setState(nextState);
    };

    updateState({ status: "uploading", progress: 0 });
    try {
      const uploadedMedia = await uploadMediaFile(services, file, {
        signal,
        onProgress: (progress) => updateState({ status: "uploading", progress }),
      });
      if (!signal.aborted) setMedia(uploadedMedia);
      updateState({ status: "idle" });
    } catch (error) {
      updateState({ status: "failed", file, error });
    }
  }

  async function pick(): Promise<void> {
    const result = await services.mediaPicker.pick().catch((error: unknown) => {
      services.crashReporter.recordError(error, "pickMedia");
      setState({ status: "unreadable" });
    });
    if (result?.status === "denied") {
      setState({ status: "permissionDenied" });
    } else if (result?.status === "picked") {
      const { mediaType, byteCount } = result.media;
      const sizeMib = Math.ceil(byteCount / BYTES_PER_MIB);
      if (sizeMib > MEDIA_LIMITS_MIB[mediaType]) {
        setState({ status: "tooLarge", mediaType, sizeMib });
      } else {
        await upload(result.media);
      }
    }
  }

  return {
    media,
    state,
    pick,
    upload,
    cancel() {
      abortController.current?.abort();
      setState({ status: "idle" });
    },
    remove() {
      setMedia(null);
      setState({ status: "idle" });
    },
  };
}
