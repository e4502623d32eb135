import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  applyRecommendation,
  dismissRecommendation,
  listRecommendations,
  type Recommendation,
} from "./generated";
import { invalidatePatientData } from "./patients";

export type RecommendationDecision = "apply" | "dismiss";

const recommendationKeys = {
  pending: (patientId: string) => ["recommendations", patientId] as const,
};

export function useRecommendationsQuery(patientId: string): UseQueryResult<Recommendation[]> {
  return useQuery({
    queryKey: recommendationKeys.pending(patientId),
    queryFn: async ({ signal }) =>
      (await listRecommendations({ path: { patientId }, signal })).data,
  });
}

export function useResolveRecommendationMutation({
  id,
  patientId,
}: Recommendation): UseMutationResult<unknown, Error, RecommendationDecision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) =>
      decision === "apply"
        ? applyRecommendation({ path: { id } })
        : dismissRecommendation({ path: { id } }),
    onSuccess: () => {
      queryClient.setQueryData<Recommendation[]>(
        recommendationKeys.pending(patientId),
        (recommendations) => recommendations?.filter((recommendation) => recommendation.id !== id),
      );
    },
    onSettled: () => {
      void invalidatePatientData(queryClient, patientId);
    },
  });
}
