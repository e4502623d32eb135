import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../constants/theme";

const MIN_BUTTON_WIDTH = 112;

/** Equal-width buttons. The minimum width follows the font scale, so large text stacks them. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.sm },
});
