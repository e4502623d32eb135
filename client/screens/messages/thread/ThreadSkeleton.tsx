import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "../../../components/Skeleton";
import { Radius, Size, Spacing } from "../../../constants/theme";

const BUBBLES = [
  { width: "64%", height: 64, alignSelf: "flex-start" },
  { width: "48%", height: 44, alignSelf: "flex-end" },
  { width: "74%", height: 86, alignSelf: "flex-start" },
  { width: "58%", height: 64, alignSelf: "flex-end" },
] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <View style={styles.thread}>
      {BUBBLES.map(({ alignSelf, ...size }) => (
        <Skeleton key={size.width} {...size} radius={Radius.card} style={{ alignSelf }} />
      ))}
      <Skeleton height={Size.touchTarget} radius={Radius.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: "flex-end", gap: Spacing.md },
});
