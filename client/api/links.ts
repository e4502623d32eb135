import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { hasErrorCode } from "../lib/apiError";
import { endLink, getLink, redeemInvite, type Link } from "./generated";

export const linkKeys = { mine: ["link"] as const };

/** The signed-in patient's active link. The data is `null` while no clinician is linked. */
export function useMyLinkQuery(): UseQueryResult<Link | null> {
  return useQuery({
    queryKey: linkKeys.mine,
    queryFn: async ({ signal }) => (await getLink({ signal })).data.link,
  });
}

export function useRedeemInviteMutation(): UseMutationResult<Link, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code) => (await redeemInvite({ body: { code } })).data,
    onSuccess: (link) => {
      queryClient.setQueryData(linkKeys.mine, link);
      void queryClient.invalidateQueries();
    },
    onError: (error) => {
      // An earlier attempt succeeded, but its response was lost.
      if (hasErrorCode(error, "already_linked")) void queryClient.invalidateQueries();
    },
  });
}

/** Ends the link whose id is passed. That changes the program and the conversation too. */
export function useEndMyLinkMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => endLink({ path: { id } }),
    onSuccess: () => {
      queryClient.setQueryData(linkKeys.mine, null);
      void queryClient.invalidateQueries();
    },
  });
}
