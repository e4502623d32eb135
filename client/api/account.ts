import {
  type DefinedUseQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useAuth } from "../hooks/useAuth";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { useServices } from "../hooks/useServices";
import {
  changePassword,
  type ChangePasswordRequest,
  deleteAccount,
  getMe,
  updateMe,
  type UpdateProfileRequest,
  type User,
} from "./generated";

const EXPORT_FILE_NAME = "limbwise-data.json";

export const profileKey = ["profile"] as const;

/** The credential store keeps the profile, so it stays out of the persisted cache. */
export function useProfileQuery(storedUser: User): DefinedUseQueryResult<User> {
  return useQuery({
    queryKey: profileKey,
    queryFn: async ({ signal }) => (await getMe({ signal })).data,
    initialData: storedUser,
    initialDataUpdatedAt: 0,
    meta: { persist: false },
  });
}

export function useUpdateProfileMutation(): UseMutationResult<User, Error, UpdateProfileRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await updateMe({ body })).data,
    scope: { id: "profile" },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: profileKey });
      queryClient.setQueryData(profileKey, user);
    },
  });
}

export function useChangePasswordMutation(): UseMutationResult<
  unknown,
  Error,
  ChangePasswordRequest
> {
  return useMutation({ mutationFn: (body) => changePassword({ body }) });
}

/** Downloads everything that the user has stored and opens the share sheet with it. */
export function useExportDataMutation(): UseMutationResult<void, Error, void> {
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      await files.download("/me/export", EXPORT_FILE_NAME);
      await files.share(EXPORT_FILE_NAME, { mimeType: "application/json" });
    },
  });
}

/** The revoked token can unmount the caller before the response arrives; `onDeleted` still runs. */
export function useDeleteAccountMutation(
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const { signOut } = useAuth();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess() {
      signOut(user, "deleted");
      onDeleted();
    },
  });
}
