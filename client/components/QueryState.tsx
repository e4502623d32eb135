import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Spacing } from "../constants/theme";
import { useIsOnline } from "../hooks/useIsOnline";
import { useListProps } from "../hooks/useListProps";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";

export interface QueryStateSource<Data> extends Pick<UseQueryResult, "isError"> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryStateSource<Data>;
  skeleton: ReactNode;
  /** Set inside `<Screen scroll={false}>`, which supplies neither padding nor scrolling. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever it exists; otherwise the offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton,
  padded = false,
  children,
}: QueryStateProps<Data>): ReactElement {
  const listProps = useListProps();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  const fallback = <QueryFallback query={query} skeleton={skeleton} />;
  return padded ? <ScrollView {...listProps}>{fallback}</ScrollView> : fallback;
}

function QueryFallback({
  query,
  skeleton,
}: Pick<QueryStateProps<unknown>, "query" | "skeleton">): ReactElement {
  const { t } = useTranslation("common");
  if (!useIsOnline())
    return (
      <EmptyState
        illustration="offline"
        title={t("notCached.title")}
        message={t("notCached.message")}
      />
    );
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return (
    <View accessible role="progressbar" accessibilityLabel={t("loading")} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: Spacing.md },
});
