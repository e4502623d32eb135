import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useHasLargeText } from "../hooks/useFontScale";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  icon,
  selected,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      accessibilityLabel={title}
      accessibilityHint={description}
      haptic="selection"
      pressedScale={0.985}
      onPress={() => onPress()}
    >
      <Card
        variant={selected ? "accent" : "plain"}
        style={[styles.card, selected && styles.selectedCard]}
      >
        {icon && !hasLargeText && (
          <View style={styles.icon}>
            <Icon name={icon} color={selected ? "accent" : "text"} />
          </View>
        )}
        <View style={styles.body}>
          <Text variant="bodyStrong">{title}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
        <View style={[styles.radio, selected && styles.selectedRadio]}>
          {selected && <Icon name="check" size={15} color="onAccent" />}
        </View>
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center" },
  selectedCard: { borderColor: colors.accent },
  icon: { padding: Spacing.md, borderRadius: Radius.md, backgroundColor: colors.controlFill },
  body: { flex: 1, gap: 2 },
  radio: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
