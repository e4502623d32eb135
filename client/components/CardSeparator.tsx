import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../constants/theme";

/**
 * The `ItemSeparatorComponent` of a list of cards. A `gap` lies outside every cell, and a
 * virtualized list whose window ends in one renders all of its remaining items.
 */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: Spacing.md },
});
