import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import type { Card } from '../../domain/card';
import { spacing } from '../../theme/tokens';

export const BOARD_PADDING = spacing.lg;
export const COLUMN_GAP = spacing.sm;
export const COLUMN_HEADER_HEIGHT = 48;
export const CARD_MARGIN = spacing.sm;
/** How much of the next column stays visible. */
const NEXT_COLUMN_WIDTH = 32;
const MAX_COLUMN_WIDTH = 380;

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** The scroll state and geometry of a board. Coordinates are relative to its visible area. */
export function useBoardViewport(columnCount: number) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [visibleColumnIndex, setVisibleColumnIndex] = useState(0);
  const [listsByColumnIndex] = useState(() => new Map<number, FlashListRef<Card> | null>());
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  const columnWidth = Math.min(
    size.width - BOARD_PADDING - COLUMN_GAP - NEXT_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  const columnInterval = columnWidth + COLUMN_GAP;
  const clampColumnIndex = (index: number) => clampValue(index, 0, columnCount - 1);

  return {
    ...size,
    columnWidth,
    columnInterval,
    visibleColumnIndex: clampColumnIndex(visibleColumnIndex),
    listsByColumnIndex,
    scrollViewRef,

    recordLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },

    recordScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.x;
      setVisibleColumnIndex(Math.round(nativeEvent.contentOffset.x / columnInterval));
    },

    scrollToColumn: (index: number) =>
      scrollViewRef.current?.scrollTo({ x: clampColumnIndex(index) * columnInterval }),

    scrollColumnBy: (columnIndex: number, distance: number) => {
      const list = listsByColumnIndex.get(columnIndex);
      if (!list) return;
      const maxOffset = list.getChildContainerDimensions().height - list.getWindowSize().height;
      list.scrollToOffset({
        offset: clampValue(list.getAbsoluteLastScrollOffset() + distance, 0, maxOffset),
        animated: false,
      });
    },

    getColumnLeft: (index: number) =>
      BOARD_PADDING + index * columnInterval - scrollOffsetRef.current,

    findColumnIndex: (x: number) =>
      clampColumnIndex(Math.floor((x + scrollOffsetRef.current - BOARD_PADDING) / columnInterval)),

    getRowBounds: (columnIndex: number, rowIndex: number) => {
      const list = listsByColumnIndex.get(columnIndex);
      const layout = list?.getLayout(rowIndex);
      if (!list || !layout) return null;
      return {
        top: COLUMN_HEADER_HEIGHT + layout.y - list.getAbsoluteLastScrollOffset(),
        height: layout.height,
      };
    },
  };
}

export type BoardViewport = ReturnType<typeof useBoardViewport>;
