import { useRef, type ComponentProps, type ComponentRef, type RefObject } from "react";
import type { FlatList, FlatListProps, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PrescriptionValues } from "../../../lib/programForm";

type ViewProps = ComponentProps<typeof View>;

interface RowScrolling {
  containerProps: ViewProps;
  listProps: Pick<FlatListProps<PrescriptionValues>, "onScrollToIndexFailed"> & {
    ref: RefObject<FlatList<PrescriptionValues> | null>;
  };
  getRowProps: (index: number) => ViewProps;
}

/** Keeps the open row's controls above the footer and the keyboard. */
export function useRowScrolling(openIndex: number): RowScrolling {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const listRef = useRef<FlatList<PrescriptionValues>>(null);
  const openRowRef = useRef<ComponentRef<typeof View>>(null);
  const hasFocusedRow = useRef(false);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomInset = useSafeAreaInsets().bottom;

  function scrollToOpenRow(): void {
    containerRef.current?.measureInWindow((_x, listTop, _width, listHeight) =>
      openRowRef.current?.measureInWindow((_rowX, rowTop, _rowWidth, rowHeight) => {
        if (rowTop + rowHeight > listTop + listHeight) {
          listRef.current?.scrollToIndex({ index: openIndex, viewPosition: 1 });
        }
      }),
    );
  }

  return {
    containerProps: {
      ref: containerRef,
      // The footer rises with the keyboard, less the bottom inset; the list ends where it starts.
      style: { flex: 1, marginBottom: Math.max(0, keyboardHeight - bottomInset) },
      // iOS leaves a focused field where it is when the list shrinks above the keyboard.
      onLayout() {
        if (hasFocusedRow.current) scrollToOpenRow();
      },
    },
    listProps: { ref: listRef, onScrollToIndexFailed: () => listRef.current?.scrollToEnd() },
    getRowProps: (index) => ({
      ref: index === openIndex ? openRowRef : undefined,
      onFocus: () => (hasFocusedRow.current = true),
      onBlur: () => (hasFocusedRow.current = false),
      onLayout() {
        // The list records a cell's position after the layout event of the cell's content.
        if (index === openIndex) requestAnimationFrame(scrollToOpenRow);
      },
    }),
  };
}
