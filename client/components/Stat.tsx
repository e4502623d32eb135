import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../constants/palettes";
import { Text } from "./Text";

interface StatProps {
  value: string;
  label: string;
  color?: ColorToken;
  align?: "center";
}

export function Stat({ value, label, color, align }: StatProps): ReactElement {
  return (
    <View accessible role="group" accessibilityLabel={`${label}: ${value}`}>
      <Text variant="numberMedium" color={color} align={align}>
        {value}
      </Text>
      <Text variant="secondary" align={align}>
        {label}
      </Text>
    </View>
  );
}
