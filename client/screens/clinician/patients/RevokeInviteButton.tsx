import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import { useRevokeInviteMutation } from "../../../api/invites";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { useToast } from "../../../hooks/useToast";

export function RevokeInviteButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation("patients");
  const showToast = useToast();
  const revokeInvite = useRevokeInviteMutation(code);
  const [isConfirming, setIsConfirming] = useState(false);

  // Success unmounts this row, which would drop the callbacks of `mutate`.
  function confirmRevocation(): void {
    setIsConfirming(false);
    revokeInvite.mutateAsync().then(
      () => showToast({ message: t("invite.revoked") }),
      (error: unknown) => showToast({ message: getErrorMessage(error), tone: "error" }),
    );
  }

  return (
    <>
      <Button
        variant="outline"
        size="compact"
        label={t("invite.revoke")}
        accessibilityLabel={t("invite.revokeLabel", { code })}
        busy={revokeInvite.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t("invite.revokeTitle", { code })}
        message={t("invite.revokeMessage")}
        confirmLabel={t("invite.revokeConfirm")}
        onConfirm={confirmRevocation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
