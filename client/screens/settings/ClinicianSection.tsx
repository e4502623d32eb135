import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errorMessages";
import type { Link } from "../../api/generated";
import { useEndMyLinkMutation, useMyLinkQuery } from "../../api/links";
import { Avatar } from "../../components/Avatar";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { SkeletonRows } from "../../components/Skeleton";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToast } from "../../hooks/useToast";
import { useToday } from "../../hooks/useToday";
import { formatShortDate } from "../../lib/dateFormat";
import { getDateInZone } from "../../lib/timeZones";

function ClinicianRows({ onEndLink }: { onEndLink: (link: Link) => void }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const today = useToday(timeZone);
  const { data: link, isLoading, refetch } = useMyLinkQuery();

  if (isLoading) return <SkeletonRows count={1} leading="avatar" />;
  if (!link) {
    return (
      <RowGroup>
        {link === null ? (
          <ListRow
            icon="user-plus"
            title={t("clinician.link")}
            subtitle={t("clinician.linkHint")}
            onPress={() => navigation.navigate("PatientTabs", { screen: "Today" }, { pop: true })}
          />
        ) : (
          <ListRow
            icon="refresh-cw"
            title={t("clinician.unavailable")}
            value={t("common:actions.retry")}
            showChevron={false}
            onPress={refetch}
          />
        )}
      </RowGroup>
    );
  }

  const date = formatShortDate(getDateInZone(link.createdAt, timeZone), today);
  return (
    <RowGroup>
      <ListRow
        title={link.clinicianName}
        subtitle={t("clinician.linkedSince", { date })}
        leading={<Avatar name={link.clinicianName} />}
      />
      <ListRow
        icon="user-x"
        title={t("clinician.end")}
        destructive
        showChevron={false}
        onPress={() => onEndLink(link)}
      />
    </RowGroup>
  );
}

export function ClinicianSection(): ReactElement {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const ending = useEndMyLinkMutation();
  // The link outlives `isVisible`, so that the sheet keeps its title while it closes.
  const [confirmation, setConfirmation] = useState<{ link: Link; isVisible: boolean }>();
  const closeSheet = (): void =>
    setConfirmation((current) => current && { ...current, isVisible: false });

  return (
    <>
      <SectionLabel>{t("clinician.section")}</SectionLabel>
      <ClinicianRows onEndLink={(link) => setConfirmation({ link, isVisible: true })} />
      {confirmation && (
        <ConfirmSheet
          visible={confirmation.isVisible}
          title={t("clinician.endTitle", { name: confirmation.link.clinicianName })}
          message={t("clinician.endMessage")}
          confirmLabel={t("clinician.end")}
          destructive
          busy={ending.isPending}
          error={ending.isError ? getErrorMessage(ending.error) : undefined}
          onConfirm={() =>
            ending.mutate(confirmation.link.id, {
              onSuccess: () => {
                closeSheet();
                showToast({ message: t("clinician.ended") });
              },
            })
          }
          onCancel={closeSheet}
          onHidden={ending.reset}
        />
      )}
    </>
  );
}
