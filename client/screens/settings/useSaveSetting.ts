import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import type { UpdateProfileRequest } from "../../api/generated";
import { useToast } from "../../hooks/useToast";

interface SettingSaver {
  /** The change in flight, which the screen shows as if it were saved. */
  pendingChange: UpdateProfileRequest | undefined;
  save: (change: UpdateProfileRequest, onSaved?: () => void) => void;
}

/** Saves a setting that has no form of its own. A failure offers to send the same change again. */
export function useSaveSetting(): SettingSaver {
  const { t } = useTranslation("common");
  const showToast = useToast();
  const { mutateAsync, isPending, variables } = useUpdateProfileMutation();

  // The promise settles even after the screen has closed, unlike the callbacks of `mutate`.
  function save(change: UpdateProfileRequest, onSaved?: () => void): void {
    mutateAsync(change).then(onSaved, (error: unknown) =>
      showToast({
        message: getErrorMessage(error),
        tone: "error",
        action: { label: t("actions.retry"), onPress: () => save(change, onSaved) },
      }),
    );
  }

  return { pendingChange: isPending ? variables : undefined, save };
}
