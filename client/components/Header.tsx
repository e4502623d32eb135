import { NavigationContext } from "@react-navigation/native";
import { use, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Size, Spacing } from "../constants/theme";
import { useHasLargeText } from "../hooks/useFontScale";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const MIN_HEIGHT = 52;

export interface HeaderProps {
  title?: string;
  /** "back", "close", or an element of your own. */
  leading?: ReactNode;
  /** Replaces `goBack` for the "back" and "close" buttons. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, leading, onLeadingPress, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation("common");
  const navigation = use(NavigationContext);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {leading === "back" || leading === "close" ? (
          <IconButton
            icon={leading === "back" ? "chevron-left" : "x"}
            iconSize={26}
            accessibilityLabel={t(leading === "back" ? "actions.back" : "actions.close")}
            onPress={onLeadingPress ?? (() => navigation?.goBack())}
          />
        ) : (
          leading
        )}
      </View>
      {title ? (
        <Text
          variant="header"
          role="heading"
          align="center"
          numberOfLines={hasLargeText ? 2 : 1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.slot, styles.trailingSlot]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: MIN_HEIGHT,
    paddingHorizontal: Spacing.xs,
  },
  slot: { flexDirection: "row", alignItems: "center", minWidth: Size.sessionTouchTarget },
  trailingSlot: { justifyContent: "flex-end" },
  title: { flex: 1, minWidth: 0 },
});
