import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { acknowledgeAlert, listAcknowledgedAlerts, listOpenAlerts, type Alert } from "./generated";
import { listPageItems, PAGING_OPTIONS } from "./paging";
import { invalidatePatientData } from "./patients";

export const alertKeys = {
  all: ["alerts"] as const,
  open: ["alerts", "open"] as const,
  acknowledged: ["alerts", "acknowledged"] as const,
};

export function useOpenAlertsQuery(): UseQueryResult<Alert[]> {
  return useQuery({
    queryKey: alertKeys.open,
    queryFn: async ({ signal }) => (await listOpenAlerts({ signal })).data,
  });
}

export function useAcknowledgedAlertsQuery(): UseInfiniteQueryResult<Alert[]> {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: alertKeys.acknowledged,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAcknowledgedAlerts({ query: { cursor }, signal })).data,
    select: listPageItems,
  });
}

/** Sends the `revision` on screen. If a newer score has arrived, it fails and the alert stays open. */
export function useAcknowledgeAlertMutation({
  id,
  revision,
  patientId,
}: Alert): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => acknowledgeAlert({ path: { id }, body: { revision } }),
    onSuccess: () => {
      queryClient.setQueryData<Alert[]>(alertKeys.open, (alerts) =>
        alerts?.filter((alert) => alert.id !== id),
      );
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: alertKeys.all });
      void invalidatePatientData(queryClient, patientId);
    },
  });
}
