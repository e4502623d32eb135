import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../constants/theme";
import { Button, type ButtonProps } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";
import { Text } from "./Text";

/** Below this window height, the full-size illustration pushes the action out of view. */
const MIN_REGULAR_HEIGHT = 640;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon" | "variant" | "busy">;
  /** For one section of a screen rather than the whole screen. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  compact = false,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, !compact && styles.fullScreen]}>
      <Illustration name={illustration} width={compact || isShortWindow ? 132 : 208} />
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSubtle" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} size={compact ? "compact" : "regular"} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.sm,
    padding: Spacing.lg,
  },
  fullScreen: { flexGrow: 1, paddingBottom: Spacing.xxl },
  message: { maxWidth: 310 },
  action: { marginTop: Spacing.md, paddingHorizontal: Spacing.xl },
});
