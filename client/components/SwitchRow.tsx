import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";

import { useTheme } from "../hooks/useTheme";
import { ListRow, ROW_PADDING, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* Widens the touch target only. Screen readers and keyboards operate the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.controlThumb}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: ROW_PADDING },
  texts: { flex: 1 },
  pressed: { opacity: 0.75 },
  // On iOS, a switch aligns itself to the start by default.
  switch: { alignSelf: "center" },
});
