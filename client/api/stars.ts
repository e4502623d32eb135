import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { listStars, starExercise, unstarExercise } from "./generated";

const STARS_KEY = ["stars"] as const;

interface StarChange {
  exerciseId: string;
  isStarred: boolean;
}

/** The ids of the clinician's starred exercises. */
export function useStarsQuery(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: STARS_KEY,
    queryFn: async ({ signal }) =>
      (await listStars({ signal })).data.map((star) => star.exerciseId),
  });
}

/** Updates the cache at once, and reverts it when the request fails. */
export function useSetStarMutation(): UseMutationResult<void, Error, StarChange> {
  const queryClient = useQueryClient();

  function cacheStar({ exerciseId, isStarred }: StarChange): void {
    queryClient.setQueryData<string[]>(STARS_KEY, (exerciseIds = []) =>
      exerciseIds.filter((id) => id !== exerciseId).concat(isStarred ? exerciseId : []),
    );
  }

  return useMutation({
    mutationKey: STARS_KEY,
    // Mutations of one scope run in order, so the server ends on the last tap.
    scope: { id: "stars" },
    async mutationFn({ exerciseId, isStarred }) {
      await (isStarred ? starExercise : unstarExercise)({ path: { exerciseId } });
    },
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: STARS_KEY });
      cacheStar(change);
    },
    onError: (_error, change) => cacheStar({ ...change, isStarred: !change.isStarred }),
    onSettled() {
      // A refetch while another change is pending would undo that change on screen.
      if (queryClient.isMutating({ mutationKey: STARS_KEY }) === 1) {
        void queryClient.invalidateQueries({ queryKey: STARS_KEY });
      }
    },
  });
}
