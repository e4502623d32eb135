import { useRef, type ComponentRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { TAB_ROLE } from "../constants/accessibility";
import { Radius, Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useHasLargeText } from "../hooks/useFontScale";
import { useIsMotionReduced } from "../hooks/useIsMotionReduced";
import { useIsNarrow } from "../hooks/useIsNarrow";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

interface SectionTabsProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Underlined tabs that span the screen's width. They scroll only when large text overflows it. */
export function SectionTabs<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: SectionTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const tabOffsets = useRef(new Map<Value, number>());

  /** Scrolls the tab into view, with the end of the previous one beside it. */
  function selectTab(value: Value): void {
    const x = Math.max(0, (tabOffsets.current.get(value) ?? 0) - Size.touchTarget);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    onSelect(value);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" accessibilityLabel={accessibilityLabel} style={styles.row}>
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <PressableScale
              key={value}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityLabel={label}
              haptic="selection"
              onLayout={({ nativeEvent }) => tabOffsets.current.set(value, nativeEvent.layout.x)}
              onPress={() => selectTab(value)}
              style={[styles.tab, hasLargeText && styles.wideTab]}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? "text" : "textSubtle"}
                style={isNarrow && styles.narrowLabel}
              >
                {label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </PressableScale>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -Spacing.lg },
  scrollContent: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    paddingHorizontal: Spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: Size.touchTarget,
    paddingHorizontal: Spacing.xs,
  },
  wideTab: { paddingHorizontal: Spacing.md },
  narrowLabel: { fontSize: 13 },
  indicator: {
    position: "absolute",
    left: Spacing.xs,
    right: Spacing.xs,
    bottom: 0,
    height: 3,
    borderRadius: Radius.pill,
    backgroundColor: colors.primary,
  },
}));
