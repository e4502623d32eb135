import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAccountMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import { Banner } from "../../components/Banner";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { ListRow } from "../../components/ListRow";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToast } from "../../hooks/useToast";

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "deleteAccount" });
  const { role } = useCurrentUser();
  const showToast = useToast();
  const deletion = useDeleteAccountMutation(() => showToast({ message: t("done") }));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="trash-2"
        title={t("action")}
        destructive
        showChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t("title")}
        message={t(`message.${role}`)}
        confirmLabel={t("confirm")}
        destructive
        busy={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error, t("failed")) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
        onHidden={() => deletion.isError && deletion.reset()}
      >
        <Banner icon="download" message={t("exportHint")} />
      </ConfirmSheet>
    </>
  );
}
