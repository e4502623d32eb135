import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { useAcknowledgedAlertsQuery, useOpenAlertsQuery } from "../../../api/alerts";
import { loadNextPage } from "../../../api/paging";
import { Banner } from "../../../components/Banner";
import { CardSeparator } from "../../../components/CardSeparator";
import { EmptyState } from "../../../components/EmptyState";
import { LoadMoreFooter } from "../../../components/LoadMoreFooter";
import { QueryState } from "../../../components/QueryState";
import { RefreshFailedBanner } from "../../../components/RefreshFailedBanner";
import { Screen } from "../../../components/Screen";
import { SectionTabs } from "../../../components/SectionTabs";
import { SettingsButton } from "../../../components/SettingsButton";
import { SkeletonRows } from "../../../components/Skeleton";
import { Spacing } from "../../../constants/theme";
import { useListProps } from "../../../hooks/useListProps";
import { useNotificationPermission } from "../../../hooks/useNotificationPermission";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useSocketEvent } from "../../../hooks/useSocketEvent";
import { AlertCard } from "./AlertCard";

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation("alerts");
  useRefetchOnFocus();
  const [status, setStatus] = useState<"open" | "acknowledged">("open");
  // The alert's notification opens this screen, which must not be left on the other list.
  useSocketEvent("alert:new", () => setStatus("open"));
  const openQuery = useOpenAlertsQuery();
  const acknowledgedQuery = useAcknowledgedAlertsQuery();
  const { permission, requestPermission } = useNotificationPermission();
  const isOpen = status === "open";
  const query = isOpen ? openQuery : acknowledgedQuery;
  const listProps = useListProps(query.refetch);
  const openCount = openQuery.data?.length ?? 0;
  const openLabel =
    openCount > 0 ? t("filters.openWithCount", { total: openCount }) : t("filters.open");

  const toolbar = (
    <>
      <SectionTabs
        accessibilityLabel={t("filters.label")}
        options={[
          { value: "open", label: openLabel },
          { value: "acknowledged", label: t("filters.acknowledged") },
        ]}
        selectedValue={status}
        onSelect={setStatus}
      />
      <RefreshFailedBanner query={query} />
    </>
  );
  const permissionPrompt =
    permission === "undetermined" ? (
      <Banner
        icon="bell"
        title={t("permission.title")}
        message={t("permission.message")}
        action={{ label: t("permission.action"), onPress: requestPermission }}
      />
    ) : undefined;

  return (
    <Screen title={t("title")} trailing={<SettingsButton />} toolbar={toolbar} scroll={false}>
      <QueryState
        padded
        query={query}
        skeleton={[0, 1].map((key) => (
          <SkeletonRows key={key} count={3} leading="avatar" />
        ))}
      >
        {(alerts) => (
          <FlatList
            key={status}
            {...listProps}
            ItemSeparatorComponent={CardSeparator}
            ListFooterComponentStyle={styles.footer}
            data={alerts}
            keyExtractor={(alert) => alert.id}
            renderItem={({ item }) => <AlertCard alert={item} />}
            onEndReached={isOpen ? undefined : () => loadNextPage(acknowledgedQuery)}
            ListEmptyComponent={
              <EmptyState
                illustration="alerts"
                title={t(`empty.${status}.title`)}
                message={t(`empty.${status}.message`)}
              />
            }
            ListFooterComponent={
              isOpen ? permissionPrompt : <LoadMoreFooter query={acknowledgedQuery} />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: Spacing.md },
});
