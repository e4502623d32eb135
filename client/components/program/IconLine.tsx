import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "../../constants/palettes";
import { Spacing, Typography } from "../../constants/theme";
import { useFontScale } from "../../hooks/useFontScale";
import { Icon, type IconName } from "../Icon";

interface IconLineProps {
  icon: IconName;
  color?: ColorToken;
  children: ReactNode;
}

/** Secondary text, with an icon centred on its first line. */
export function IconLine({ icon, color = "textSubtle", children }: IconLineProps): ReactElement {
  const lineHeight = Typography.secondary.lineHeight * useFontScale();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={15} color={color} />
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.sm },
  icon: { justifyContent: "center" },
  body: { flex: 1 },
});
