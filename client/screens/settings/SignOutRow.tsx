import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "../../api/auth";
import { Banner } from "../../components/Banner";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { ListRow } from "../../components/ListRow";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useUnsentRecordCount } from "../../hooks/useUnsentRecordCount";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "signOut" });
  const { role } = useCurrentUser();
  const signOut = useSignOut();
  const unsentCount = useUnsentRecordCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentRecords = unsentCount > 0;

  return (
    <>
      <ListRow
        icon="log-out"
        title={t("action")}
        showChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={hasUnsentRecords ? t("unsentTitle", { count: unsentCount }) : t("title")}
        message={t(hasUnsentRecords ? "unsentMessage" : "message")}
        confirmLabel={t("action")}
        destructive={hasUnsentRecords}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        <Banner tone={role === "clinician" ? "warning" : "info"} message={t(`drafts.${role}`)} />
      </ConfirmSheet>
    </>
  );
}
