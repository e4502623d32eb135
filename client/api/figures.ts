import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { hoursToMilliseconds } from "date-fns";

import { useServices } from "../hooks/useServices";
import type { Tempo } from "../lib/exerciseTimeline";
import type { Services } from "../services/types";
import {
  getFigureAnimation,
  listFigureThumbnails,
  type Animation,
  type BodySide,
  type Drawing,
  type FigureThumbnail,
  type Prescription,
} from "./generated";
import { createStoredResourceOptions } from "./storedResource";

export type FigureSide = "left" | "right";

/** Figures change only with a server release. */
const FIGURE_STALE_TIME_MS = hoursToMilliseconds(12);

/** An exercise for each side starts on the left. */
export function getFigureSide(bodySide: BodySide | null | undefined): FigureSide {
  return bodySide === "left" || bodySide === "each" ? "left" : "right";
}

function getAnimationKey(figureId: string, side: FigureSide): string[] {
  return ["figures", "animation", figureId, side];
}

export function createThumbnailsOptions(services: Services): UseQueryOptions<FigureThumbnail[]> {
  return {
    ...createStoredResourceOptions<FigureThumbnail[]>(services, {
      queryKey: ["figures", "thumbnails"],
      fileName: "figure-thumbnails.json",
      request: (options) => listFigureThumbnails(options),
    }),
    staleTime: FIGURE_STALE_TIME_MS,
  };
}

export function createAnimationOptions(
  services: Services,
  figureId: string,
  side: FigureSide,
): UseQueryOptions<Animation> {
  return {
    ...createStoredResourceOptions<Animation>(services, {
      queryKey: getAnimationKey(figureId, side),
      fileName: `figure-${figureId}-${side}.json`,
      request: (options) =>
        getFigureAnimation({ ...options, path: { id: figureId }, query: { side } }),
    }),
    staleTime: FIGURE_STALE_TIME_MS,
  };
}

/** The right-sided static drawing of a figure. One request serves every figure. */
export function useFigureDrawing(figureId: string): Drawing | undefined {
  const { data } = useQuery(createThumbnailsOptions(useServices()));
  return data?.find((thumbnail) => thumbnail.figureId === figureId)?.drawing;
}

export function useFigureAnimationQuery(
  figureId: string,
  side: FigureSide,
): UseQueryResult<Animation> {
  return useQuery(createAnimationOptions(useServices(), figureId, side));
}

/** The tempo of the figure that demonstrates the exercise. Undefined unless that figure is loaded. */
export function getCachedTempo(
  queryClient: QueryClient,
  { exercise, bodySide }: Pick<Prescription, "exercise" | "bodySide">,
): Tempo | undefined {
  if (!exercise.figureId || exercise.mediaId) return undefined;
  const animation = queryClient.getQueryData<Animation>(
    getAnimationKey(exercise.figureId, getFigureSide(bodySide)),
  );
  return animation && { durationMs: animation.durationMs, isCyclic: animation.isCyclic };
}
