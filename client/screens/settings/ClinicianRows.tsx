import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Link } from "../../api/generated";
import { useMyLinkQuery } from "../../api/links";
import { Avatar } from "../../components/Avatar";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SkeletonRows } from "../../components/Skeleton";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToday } from "../../hooks/useToday";
import { formatShortDate } from "../../lib/dateFormat";
import { getDateInZone } from "../../lib/timeZones";

export function ClinicianRows({ onEndLink }: { onEndLink: (link: Link) => void }): ReactElement {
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
