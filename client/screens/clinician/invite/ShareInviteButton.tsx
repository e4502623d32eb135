import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import type { Invite } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useToast } from "../../../hooks/useToast";
import { formatLongDate } from "../../../lib/dateFormat";
import { getDateInZone } from "../../../lib/timeZones";

export function ShareInviteButton({
  invite: { code, expiresAt },
}: {
  invite: Invite;
}): ReactElement {
  const { t } = useTranslation("patients");
  const showToast = useToast();
  const { displayName, timeZone } = useCurrentUser();

  function shareInvite(): void {
    const message = t("invite.shareMessage", {
      name: displayName,
      code,
      date: formatLongDate(getDateInZone(expiresAt, timeZone)),
    });
    Share.share({ message }).catch(() =>
      showToast({ message: t("invite.shareFailed"), tone: "error" }),
    );
  }

  return <Button icon="share" label={t("invite.share")} onPress={shareInvite} />;
}
