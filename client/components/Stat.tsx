import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../constants/palettes";
import { Text } from "./Text";

interface StatProps {
  value: string;
  label: string;
  color?: ColorToken;
}

export function Stat({ value, label, color }: StatProps): ReactElement {
  return (
    <View accessible role="group" accessibilityLabel={`${label}: ${value}`}>
      <Text variant="numberMedium" color={color}>
        {value}
      </Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
