import { useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";

import type { CalendarDate } from "../../lib/dates";
import { playHaptic } from "../../services/haptics";

const SCRUB_ACTIVATION_DISTANCE = 6;

interface ScrubOptions {
  findDateAt: (x: number) => CalendarDate | null;
  selectedDate: CalendarDate | undefined;
  onSelectDate: (date: CalendarDate | null) => void;
}

/** A tap selects or deselects a date; a horizontal drag scrubs and leaves vertical scrolling free. */
export function useScrubGesture({
  findDateAt,
  selectedDate,
  onSelectDate,
}: ScrubOptions): ReturnType<typeof useCompetingGestures> {
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => {
      const date = findDateAt(x);
      onSelectDate(date === selectedDate ? null : date);
    },
  });
  const scrubGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => {
      const date = findDateAt(x);
      if (date === selectedDate) return;
      playHaptic("selection");
      onSelectDate(date);
    },
  });
  return useCompetingGestures(scrubGesture, tapGesture);
}
