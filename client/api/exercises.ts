import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { hoursToMilliseconds, secondsToMilliseconds } from "date-fns";

import { useServices } from "../hooks/useServices";
import {
  archiveExercise,
  getExercise,
  listExercises,
  saveExercise,
  type Exercise,
  type SaveExerciseRequest,
} from "./generated";
import { createStoredResourceOptions } from "./storedResource";

const exerciseKeys = {
  list: ["exercises", "list"] as const,
  detail: (exerciseId: string | undefined) => ["exercises", "detail", exerciseId] as const,
};

const BUILT_IN_STALE_TIME_MS = hoursToMilliseconds(12);
const CUSTOM_STALE_TIME_MS = secondsToMilliseconds(30);

/** The built-in exercises and the clinician's own, without archived ones. */
export function useExercisesQuery(): UseQueryResult<Exercise[]> {
  return useQuery(
    createStoredResourceOptions<Exercise[]>(useServices(), {
      queryKey: exerciseKeys.list,
      fileName: "exercises.json",
      request: (options) => listExercises(options),
    }),
  );
}

export function useExerciseQuery(exerciseId: string | undefined): UseQueryResult<Exercise> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: exerciseKeys.detail(exerciseId),
    queryFn: exerciseId
      ? async ({ signal }) => (await getExercise({ path: { id: exerciseId }, signal })).data
      : skipToken,
    initialData: () =>
      queryClient.getQueryData<Exercise[]>(exerciseKeys.list)?.find(({ id }) => id === exerciseId),
    initialDataUpdatedAt: () => queryClient.getQueryState(exerciseKeys.list)?.dataUpdatedAt,
    staleTime: ({ state }) =>
      state.data?.isBuiltIn ? BUILT_IN_STALE_TIME_MS : CUSTOM_STALE_TIME_MS,
  });
}

function cacheExercise(queryClient: QueryClient, exercise: Exercise): void {
  queryClient.setQueryData(exerciseKeys.detail(exercise.id), exercise);
  queryClient.setQueryData<Exercise[]>(exerciseKeys.list, (exercises) =>
    exercises?.filter(({ id }) => id !== exercise.id).concat(exercise.archived ? [] : exercise),
  );
  void queryClient.invalidateQueries({ queryKey: exerciseKeys.list });
}

/** Creates or replaces the exercise with this id, so a repeated request is harmless. */
export function useSaveExerciseMutation(
  exerciseId: string,
): UseMutationResult<Exercise, Error, SaveExerciseRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await saveExercise({ path: { id: exerciseId }, body })).data,
    onSuccess: (exercise) => cacheExercise(queryClient, exercise),
  });
}

export function useArchiveExerciseMutation(): UseMutationResult<unknown, Error, Exercise> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => archiveExercise({ path: { id } }),
    onSuccess: (_response, exercise) => cacheExercise(queryClient, { ...exercise, archived: true }),
  });
}
