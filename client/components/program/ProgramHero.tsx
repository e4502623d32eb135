import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import { useIsCompact } from "../../hooks/useIsCompact";
import { Card } from "../Card";
import { Text } from "../Text";
import { Title } from "../Title";

/** Longer titles take the smaller type, so that the action stays on the first screen. */
const MAX_TITLE_LENGTH = 40;

interface ProgramHeroProps {
  eyebrow: string;
  title: string;
  subtitle: string;
  /** "accent" when the card asks for action now. */
  variant?: "accent" | "plain";
  /** Stands beside the title, except on a small screen or with large text. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The card at the top of Today. */
export function ProgramHero({
  eyebrow,
  title,
  subtitle,
  variant = "accent",
  trailing,
  children,
}: ProgramHeroProps): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <Card variant={variant}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="label" style={styles.eyebrow}>
            {eyebrow}
          </Text>
          <Title isSmall={title.length > MAX_TITLE_LENGTH}>{title}</Title>
          <Text color="textSubtle">{subtitle}</Text>
        </View>
        {!isCompact && !hasLargeText && trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  titles: { flex: 1 },
  eyebrow: { marginBottom: Spacing.xs },
});
