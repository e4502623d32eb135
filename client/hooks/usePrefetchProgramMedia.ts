import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { createAnimationOptions, createThumbnailsOptions, type FigureSide } from "../api/figures";
import type { Prescription } from "../api/generated";
import {
  createMediaFileOptions,
  getExerciseMedia,
  getOriginalFile,
  getThumbnailFile,
  mediaKeys,
  VIDEO_FILE_EXTENSION,
  type MediaFile,
} from "../api/media";
import type { Services } from "../services/types";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

type PrescribedExercise = Pick<Prescription, "exercise" | "bodySide">;

function listFigureSides({ bodySide }: PrescribedExercise): FigureSide[] {
  return bodySide === "each" ? ["left", "right"] : [bodySide ?? "right"];
}

function listMediaFiles({ exercise }: PrescribedExercise): MediaFile[] {
  const media = getExerciseMedia(exercise);
  return media ? [getOriginalFile(media), getThumbnailFile(media) ?? []].flat() : [];
}

/** Videos are the only files large enough to be worth removing when the program moves on. */
async function removeUnusedVideos(
  queryClient: QueryClient,
  { files }: Services,
  usedFiles: MediaFile[],
): Promise<void> {
  const usedNames = new Set(usedFiles.map(({ fileName }) => fileName));
  for (const fileName of await files.listNames()) {
    if (fileName.endsWith(VIDEO_FILE_EXTENSION) && !usedNames.has(fileName)) {
      queryClient.removeQueries({ queryKey: mediaKeys.file(fileName) });
      await files.remove(fileName);
    }
  }
}

/**
 * Stores the figures, photos and videos of the active program, so that they show offline. A failed
 * download is repeated on the next reconnect or launch, and when its exercise is opened.
 */
export function usePrefetchProgramMedia(
  program: { prescriptions: PrescribedExercise[] } | null | undefined,
): void {
  const queryClient = useQueryClient();
  const services = useServices();
  const isOnline = useIsOnline();
  const prescriptions = program?.prescriptions;

  useEffect(() => {
    if (!prescriptions || !isOnline) {
      return;
    }
    void queryClient.prefetchQuery(createThumbnailsOptions(services));
    for (const prescription of prescriptions) {
      const { figureId, mediaId } = prescription.exercise;
      if (figureId && !mediaId) {
        for (const side of listFigureSides(prescription)) {
          void queryClient.prefetchQuery(createAnimationOptions(services, figureId, side));
        }
      }
    }
    const mediaFiles = prescriptions.flatMap(listMediaFiles);
    for (const file of mediaFiles) {
      void queryClient.prefetchQuery(createMediaFileOptions(services, file));
    }
    removeUnusedVideos(queryClient, services, mediaFiles).catch((error: unknown) =>
      services.crashReporter.recordError(error, "removeUnusedVideos"),
    );
  }, [prescriptions, isOnline, queryClient, services]);
}
