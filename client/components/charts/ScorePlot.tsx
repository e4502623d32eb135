import { DashPathEffect, Group, Line as SkiaLine, vec } from "@shopify/react-native-skia";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { CartesianChart, Line, Scatter } from "victory-native";

import { MAX_SCORE, SCORE_COLOR_TOKENS, type ScoreKind } from "../../constants/scores";
import { Spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { countDaysBetween, type CalendarDate } from "../../lib/dates";
import {
  type DateDomain,
  findNearestIndex,
  type ScoreMarker,
  type ScorePoint,
} from "../../lib/scoreChart";
import { Text } from "../Text";
import { SCORE_TICKS } from "./axes";
import {
  MAX_LABEL_FONT_SCALE,
  PLOT_HEIGHT,
  PLOT_PADDING,
  SERIES_DASH_INTERVALS,
  SERIES_STROKE_WIDTH,
} from "./plotStyles";
import { useScrubGesture } from "./useScrubGesture";

const MAX_POINTS_WITH_DOTS = 32;

interface ScorePlotProps {
  kinds: readonly ScoreKind[];
  points: readonly ScorePoint[];
  markers: readonly ScoreMarker[];
  domain: DateDomain;
  selectedDate: CalendarDate | undefined;
  onSelectDate: (date: CalendarDate | null) => void;
}

export function ScorePlot({
  kinds,
  points,
  markers,
  domain: { startDate, daySpan },
  selectedDate,
  onSelectDate,
}: ScorePlotProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastMarker = markers.at(-1);
  const data = points.map(({ date, pain = null, effort = null, fatigue = null, mood = null }) => ({
    day: countDaysBetween(startDate, date),
    pain,
    effort,
    fatigue,
    mood,
  }));

  function getDateX(date: CalendarDate): number {
    return (
      PLOT_PADDING + (countDaysBetween(startDate, date) / daySpan) * (width - 2 * PLOT_PADDING)
    );
  }

  function findDateAt(x: number): CalendarDate | null {
    const day = ((x - PLOT_PADDING) / (width - 2 * PLOT_PADDING)) * daySpan;
    const days = data.map((datum) => datum.day);
    return points[findNearestIndex(days, day)]?.date ?? null;
  }

  const gesture = useScrubGesture({ findDateAt, selectedDate, onSelectDate });

  function renderVerticalLine(date: CalendarDate, isSelected: boolean): ReactElement {
    const x = getDateX(date);
    return (
      <SkiaLine
        key={date}
        p1={vec(x, PLOT_PADDING)}
        p2={vec(x, PLOT_HEIGHT - PLOT_PADDING)}
        color={isSelected ? colors.text : colors.controlBorder}
        strokeWidth={1}
      >
        {!isSelected && <DashPathEffect intervals={[3, 4]} />}
      </SkiaLine>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.canvas}>
          {/* Keyed by width: a resized canvas can keep its previous drawing. */}
          {width > 0 && (
            <CartesianChart
              key={width}
              explicitSize={{ width, height: PLOT_HEIGHT }}
              data={data}
              xKey="day"
              yKeys={[...kinds]}
              padding={PLOT_PADDING}
              domain={{ x: [0, daySpan], y: [0, MAX_SCORE] }}
              xAxis={{ lineWidth: 0, labelOffset: 0 }}
              yAxis={[
                {
                  tickValues: SCORE_TICKS,
                  lineColor: colors.divider,
                  lineWidth: 1,
                  labelOffset: 0,
                },
              ]}
              // Series are drawn outside the clipped area so that dots at 0 and 10 stay whole.
              renderOutside={({ points: seriesPoints }) =>
                kinds.map((kind) => {
                  const color = colors[SCORE_COLOR_TOKENS[kind]];
                  const dashIntervals = SERIES_DASH_INTERVALS[kind];
                  const hasDots = points.length <= MAX_POINTS_WITH_DOTS;
                  return (
                    <Group key={kind}>
                      <Line
                        points={seriesPoints[kind]}
                        color={color}
                        strokeWidth={hasDots ? SERIES_STROKE_WIDTH : 1.5}
                        strokeCap="round"
                        strokeJoin="round"
                        connectMissingData
                      >
                        {dashIntervals && <DashPathEffect intervals={dashIntervals} />}
                      </Line>
                      {hasDots && (
                        <Scatter
                          points={seriesPoints[kind]}
                          color={color}
                          radius={dashIntervals ? 2.25 : 3.25}
                        />
                      )}
                      <Scatter
                        points={seriesPoints[kind].filter(
                          (_, index) => points[index]?.date === selectedDate,
                        )}
                        color={color}
                        radius={5.5}
                      />
                    </Group>
                  );
                })
              }
            >
              {() => (
                <>
                  {markers.map(({ date }) => renderVerticalLine(date, false))}
                  {selectedDate && renderVerticalLine(selectedDate, true)}
                </>
              )}
            </CartesianChart>
          )}
          {lastMarker && width > 0 && (
            <MarkerLabel label={lastMarker.label} x={getDateX(lastMarker.date)} plotWidth={width} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

/** Places `label` on whichever side of `x` has more space. */
function MarkerLabel({
  label,
  x,
  plotWidth,
}: {
  label: string;
  x: number;
  plotWidth: number;
}): ReactElement {
  const position =
    x > plotWidth / 2 ? { right: plotWidth - x + Spacing.xs } : { left: x + Spacing.xs };
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.markerLabel, position]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  canvas: { flex: 1, pointerEvents: "none" },
  markerLabel: { position: "absolute", top: PLOT_PADDING + 2 },
});
