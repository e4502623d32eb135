import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { TAB_ROLE } from "../constants/accessibility";
import { MAX_BAR_FONT_SCALE, Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useTheme } from "../hooks/useTheme";
import { CountBadge, formatBadgeCount } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

const ICON_SIZE = 21;

/** Builds the `tabBarIcon` option for the Feather icon `name`. */
export function createTabIcon(
  name: IconName,
): NonNullable<BottomTabNavigationOptions["tabBarIcon"]> {
  return function TabIcon({ focused, size }) {
    return <Icon name={name} size={size} color={focused ? "text" : "textSubtle"} />;
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, Spacing.sm) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {Platform.OS === "ios" && (
        <BlurView intensity={90} tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
      )}
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={{ title: route.name, ...descriptors[route.key]?.options }}
          focused={state.index === index}
          onPress={() => {
            const event = navigation.emit({
              type: "tabPress",
              target: route.key,
              canPreventDefault: true,
            });
            if (state.index !== index && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions & { title: string };
  focused: boolean;
  onPress: () => void;
}

function Tab({ options, focused, onPress }: TabProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, tabBarBadge: badge, tabBarIcon: renderIcon } = options;

  return (
    <PressableScale
      role={TAB_ROLE}
      aria-selected={focused}
      accessibilityLabel={
        badge ? t("controls.tabWithBadge", { title, badge: formatBadgeCount(badge) }) : title
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      haptic="selection"
      pressedScale={0.92}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, focused && styles.focusedPill]}>
        {renderIcon?.({ focused, size: ICON_SIZE, color: colors.text })}
      </View>
      <Text
        variant={focused ? "captionStrong" : "caption"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {badge ? <CountBadge count={badge} style={styles.badge} /> : null}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: Platform.OS === "ios" ? undefined : colors.backgroundBottom,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: Spacing.sm },
  pill: {
    width: 54,
    height: 31,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
  },
  focusedPill: { backgroundColor: colors.controlFill },
  badge: { position: "absolute", top: Spacing.sm - 3, left: "50%", marginLeft: Spacing.xs },
}));
