import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { hasErrorCode } from "../lib/apiError";
import type { ProgramBase } from "../lib/programForm";
import {
  assignProgram,
  getProgram,
  reviseProgram,
  type Program,
  type ProgramInput,
} from "./generated";
import { invalidatePatientData } from "./patients";
import { programKeys } from "./programs";

export interface ProgramSave {
  program: ProgramInput;
  /** The version that is edited. Null starts a new program. */
  base: ProgramBase | null;
  /** The active version that a new program replaces. */
  replacedProgramId: string | null;
}

async function sendProgram(
  patientId: string,
  id: string,
  { program, base, replacedProgramId }: ProgramSave,
): Promise<Program> {
  const response = base
    ? await reviseProgram({
        path: { id: base.id },
        body: { id, baseVersion: base.version, program },
      })
    : await assignProgram({ path: { patientId }, body: { id, replacedProgramId, program } });
  return response.data;
}

/**
 * `onSaved` runs even if the caller has unmounted. After a `version_conflict`, the patient's active
 * program is refetched before the error is exposed.
 */
export function useSaveProgramMutation(
  patientId: string,
  onSaved: (program: Program) => Promise<void>,
): UseMutationResult<Program, Error, ProgramSave> {
  const queryClient = useQueryClient();
  const lastRequest = useRef<{ id: string; content: string } | null>(null);

  return useMutation({
    mutationFn(save) {
      // The server answers a repeated id with the version that it created. A retry after a lost
      // response must therefore reuse the id, and a changed program must not.
      const content = JSON.stringify(save.program);
      if (lastRequest.current?.content !== content) {
        lastRequest.current = { id: randomUUID(), content };
      }
      return sendProgram(patientId, lastRequest.current.id, save);
    },
    async onSuccess(program) {
      queryClient.setQueryData(programKeys.active(patientId), program);
      queryClient.setQueryData(programKeys.detail(program.id), program);
      void invalidatePatientData(queryClient, patientId);
      await onSaved(program);
    },
    async onError(error) {
      if (hasErrorCode(error, "version_conflict")) {
        await queryClient.invalidateQueries({ queryKey: programKeys.active(patientId) });
      }
    },
  });
}

/** Loads a program version on demand, in order to copy it. */
export function useLoadProgramMutation(): UseMutationResult<Program, Error, string> {
  return useMutation({
    mutationFn: async (programId) => (await getProgram({ path: { id: programId } })).data,
  });
}
