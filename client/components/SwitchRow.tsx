import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "../hooks/useTheme";
import { ListRow, type ListRowProps } from "./ListRow";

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
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          thumbColor={colors.controlThumb}
        />
      }
    />
  );
}
