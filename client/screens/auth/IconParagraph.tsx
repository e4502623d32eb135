import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import type { ColorToken } from "../../constants/palettes";
import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";

interface IconParagraphProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  text: string;
}

export function IconParagraph({
  icon,
  iconColor = "accent",
  title,
  text,
}: IconParagraphProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} color={iconColor} />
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
