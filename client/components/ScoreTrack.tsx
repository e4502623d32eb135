import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../constants/palettes";
import { MAX_SCORE } from "../constants/scores";
import { Radius, Size } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useTheme } from "../hooks/useTheme";

const THUMB_SIZE = 32;

interface ScoreTrackProps {
  value: number | null;
  color: ColorToken;
  onChange: (value: number) => void;
}

/** The draggable part of a `ScoreSlider`. It is hidden from screen readers. */
export function ScoreTrack({ value, color, onChange }: ScoreTrackProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const score = value ?? 0;
  return (
    <View aria-hidden style={styles.sliderArea}>
      <View style={styles.track}>
        <View style={[styles.trackFill, { flex: score, backgroundColor: colors[color] }]} />
        <View style={[styles.thumb, value === null && styles.unsetThumb]} />
        <View style={{ flex: MAX_SCORE - score }} />
      </View>
      {/* The slider handles touch; its track and thumb are transparent over the larger ones above. */}
      <Slider
        value={score}
        minimumValue={0}
        maximumValue={MAX_SCORE}
        step={1}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onValueChange={onChange}
        // Touching the thumb at 0 changes no value, but it does set an unset score.
        onSlidingComplete={onChange}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sliderArea: { justifyContent: "center" },
  slider: { height: Size.sessionTouchTarget },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    height: 8,
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  trackFill: {
    height: "100%",
    borderTopLeftRadius: Radius.pill,
    borderBottomLeftRadius: Radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -1,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.controlThumb,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  unsetThumb: { borderWidth: 2, borderStyle: "dashed", backgroundColor: colors.surfaceMiddle },
}));
