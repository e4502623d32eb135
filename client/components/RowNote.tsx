import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ROW_PADDING } from "./ListRow";
import { Quote } from "./Quote";

/** The note under a `ListRow`. Renders nothing when `text` is null or empty. */
export function RowNote({
  label,
  text,
}: {
  label?: string;
  text: string | null;
}): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.note}>
      <Quote label={label}>{text}</Quote>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
});
