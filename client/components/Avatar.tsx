import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius, Size } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { getInitials } from "../lib/names";
import { CountBadge } from "./CountBadge";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  hasAlert?: boolean;
}

export function Avatar({ name, hasAlert = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {hasAlert && <CountBadge count="!" style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: Size.avatar,
    height: Size.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  badge: { position: "absolute", top: -3, right: -4 },
}));
