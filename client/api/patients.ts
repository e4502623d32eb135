import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  endLink,
  getPatient,
  listPatients,
  listPrescriptionLogs,
  listPrograms,
  type ExerciseLog,
  type PatientOverview,
  type Program,
} from "./generated";
import { listPageItems, PAGING_OPTIONS } from "./paging";

export const patientKeys = {
  list: ["patients"] as const,
  detail: (patientId: string) => ["patient", patientId] as const,
  programVersions: (patientId: string) => ["patient", patientId, "programs"] as const,
  prescriptionLogs: (patientId: string, prescriptionKey: string) =>
    ["patient", patientId, "logs", prescriptionKey] as const,
};

/** Refetches the patient list and every query whose key contains `patientId`. */
export async function invalidatePatientData(
  queryClient: QueryClient,
  patientId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: patientKeys.list }),
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(patientId) }),
  ]);
}

export function usePatientsQuery(): UseQueryResult<PatientOverview[]> {
  return useQuery({
    queryKey: patientKeys.list,
    queryFn: async ({ signal }) => (await listPatients({ signal })).data,
  });
}

/** Starts from the patient's row in the cached list, so the screen opens at once, also offline. */
export function usePatientQuery(patientId: string): UseQueryResult<PatientOverview> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: patientKeys.detail(patientId),
    queryFn: async ({ signal }) => (await getPatient({ path: { patientId }, signal })).data,
    initialData: () =>
      queryClient
        .getQueryData<PatientOverview[]>(patientKeys.list)
        ?.find(({ id }) => id === patientId),
    initialDataUpdatedAt: () => queryClient.getQueryState(patientKeys.list)?.dataUpdatedAt,
  });
}

/** Every version of every program of the patient, newest first. */
export function useProgramVersionsQuery(patientId: string): UseInfiniteQueryResult<Program[]> {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: patientKeys.programVersions(patientId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listPrograms({ path: { patientId }, query: { cursor }, signal })).data,
    select: listPageItems,
  });
}

/** The logs of one prescription across program versions, newest first. */
export function usePrescriptionLogsQuery(
  patientId: string,
  prescriptionKey: string,
): UseInfiniteQueryResult<ExerciseLog[]> {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: patientKeys.prescriptionLogs(patientId, prescriptionKey),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await listPrescriptionLogs({
          path: { patientId, prescriptionKey },
          query: { cursor },
          signal,
        })
      ).data,
    select: listPageItems,
  });
}

export function useEndPatientLinkMutation(linkId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => endLink({ path: { id: linkId } }) });
}
