import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../constants/theme";
import { useFontScale } from "../hooks/useFontScale";

const MIN_BUTTON_WIDTH = 112;

/** Equal-width buttons. The minimum width follows the font scale, so large text stacks them. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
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
