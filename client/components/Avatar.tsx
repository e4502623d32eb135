import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { getInitials } from "../lib/names";
import { CountBadge } from "./CountBadge";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  hasAlert?: boolean;
}

export function Avatar({ name, size = 44, hasAlert = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {hasAlert && <CountBadge count="!" style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  badge: { position: "absolute", top: -3, right: -4 },
}));
