import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getActiveProgram, getProgram, type Program } from "./generated";

export const programKeys = {
  active: (patientId: string) => ["programs", "active", patientId] as const,
  detail: (programId: string | undefined) => ["programs", "detail", programId] as const,
};

/** The data is `null` while no program is assigned. */
export function useActiveProgramQuery(patientId: string): UseQueryResult<Program | null> {
  return useQuery({
    queryKey: programKeys.active(patientId),
    queryFn: async ({ client, signal }) => {
      const { program } = (await getActiveProgram({ path: { patientId }, signal })).data;
      // This keeps the version readable offline by its id, also after a newer one replaces it.
      if (program) client.setQueryData(programKeys.detail(program.id), program);
      return program;
    },
  });
}

export function useProgramQuery(programId: string | undefined): UseQueryResult<Program> {
  return useQuery({
    queryKey: programKeys.detail(programId),
    queryFn: programId
      ? async ({ signal }) => (await getProgram({ path: { id: programId }, signal })).data
      : skipToken,
  });
}
