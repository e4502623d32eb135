import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { updateCachedData } from "./cache";
import { createInvite, listInvites, revokeInvite, type Invite } from "./generated";

export const inviteKeys = { pending: ["invites"] as const };

/** Invites that are neither used nor expired, newest first. */
export function useInvitesQuery(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: inviteKeys.pending,
    queryFn: async ({ signal }) => (await listInvites({ signal })).data,
  });
}

export function useCreateInviteMutation(): UseMutationResult<Invite, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await createInvite()).data,
    onSuccess: async (invite) => {
      await queryClient.cancelQueries({ queryKey: inviteKeys.pending });
      queryClient.setQueryData<Invite[]>(inviteKeys.pending, (invites = []) => [
        invite,
        ...invites.filter(({ code }) => code !== invite.code),
      ]);
      await queryClient.invalidateQueries({ queryKey: inviteKeys.pending, refetchType: "none" });
    },
  });
}

export function useRevokeInviteMutation(code: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeInvite({ path: { code } }),
    onSuccess: () =>
      updateCachedData<Invite[]>(queryClient, inviteKeys.pending, (invites) =>
        invites.filter((invite) => invite.code !== code),
      ),
  });
}
