import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PagedQuery } from "../api/paging";
import { Spacing } from "../constants/theme";
import { useIsOnline } from "../hooks/useIsOnline";
import { Button } from "./Button";
import { Text } from "./Text";

/** The end of a paged list that has more pages: progress, a retry, or the reason for the gap. */
export function LoadMoreFooter({ query }: { query: PagedQuery }): ReactElement | null {
  const { t } = useTranslation("progress");
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  if (!isOnline) {
    return (
      <Text variant="secondary" align="center" style={styles.footer}>
        {t("paging.offline")}
      </Text>
    );
  }
  return (
    <Button
      size="compact"
      variant="ghost"
      label={t(query.isFetchNextPageError ? "paging.retry" : "paging.loadMore")}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: Spacing.md } });
