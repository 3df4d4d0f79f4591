import { cumsum, range as listIntegers } from 'd3-array';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';

const ESTIMATED_ROW_HEIGHT = 340;
const CELL_PADDING = spacing.md / 2;

/** The scroll offset is rounded to this, so that most scroll events render nothing. */
const SCROLL_STEP = 100;

/** How far beyond the window rows are rendered. The upper margin also covers the header. */
const UPPER_MARGIN = 500;
const LOWER_MARGIN = 150;

interface LazyGridProps {
  header: ReactNode;
  footer: ReactNode;
  /** Each needs a key. A cell is mounted only while it is in view or close to it. */
  cells: ReactElement[];
}

/**
 * Scrolls cells in one or two columns. Unlike FlatList, it reserves the space of rows that it has
 * not measured yet, so fast scrolling cannot reach the footer early.
 */
export function LazyGrid({ header, footer, cells }: LazyGridProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const columnCount = useIsWide() ? 2 : 1;
  const [scrollOffset, setScrollOffset] = useState(0);
  const [measuredHeights, setMeasuredHeights] = useState<Partial<Record<number, number>>>({});

  const rows = listIntegers(0, cells.length, columnCount).map((start) =>
    cells.slice(start, start + columnCount),
  );
  const heights = rows.map((_, index) => measuredHeights[index] ?? ESTIMATED_ROW_HEIGHT);
  const bottoms = cumsum(heights);
  const isInView = (index: number): boolean =>
    bottoms[index] > scrollOffset - UPPER_MARGIN &&
    bottoms[index] - heights[index] < scrollOffset + windowHeight + LOWER_MARGIN;

  const storeHeight = (index: number, height: number): void => {
    // A browser reports a height of 0 for a screen that is covered.
    if (height > 0 && height !== heights[index]) {
      setMeasuredHeights((previous) => ({ ...previous, [index]: height }));
    }
  };

  return (
    <ScrollView
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setScrollOffset(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.header}>{header}</View>
      {rows.map((rowCells, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) =>
            isInView(index) && storeHeight(index, nativeEvent.layout.height)
          }
          style={[styles.row, !isInView(index) && { height: heights[index] }]}
        >
          {isInView(index) &&
            rowCells.map((cell) => (
              <View key={cell.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                {cell}
              </View>
            ))}
        </View>
      ))}
      <View style={styles.cell}>{footer}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
