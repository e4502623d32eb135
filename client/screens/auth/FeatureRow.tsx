import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";

interface FeatureRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export function FeatureRow({ icon, title, text }: FeatureRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSubtle">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: Spacing.md },
  tile: { padding: Spacing.md, borderRadius: Radius.md, backgroundColor: colors.controlFill },
  body: { flex: 1, gap: 2 },
}));
