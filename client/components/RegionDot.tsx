import type { ReactElement } from "react";
import { View } from "react-native";

import { REGION_COLORS, type Region } from "../constants/regions";

export function RegionDot({ region, size = 9 }: { region: Region; size?: number }): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: REGION_COLORS[region],
      }}
    />
  );
}
