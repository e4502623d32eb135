import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { Skeleton, SkeletonRows } from "../../components/Skeleton";
import { Spacing } from "../../constants/theme";

export function SessionDetailSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="50%" height={34} />
        <Skeleton width="75%" height={32} />
        <Divider />
        <Skeleton height={32} />
        <View style={styles.stats}>
          <Skeleton width={86} height={48} />
          <Skeleton width={86} height={48} />
        </View>
      </Card>
      <Skeleton width="25%" height={14} />
      <SkeletonRows count={5} leading="thumbnail" />
    </>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: "row", gap: Spacing.xxl },
});
