import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';

export const MAX_TABLE_FONT_SCALE = 1.5;

const COLUMN_WIDTH = 132;
const ROW_HEIGHT = 56;
const MAX_FIXED_COLUMN_SHARE = 0.45;
// Columns mount in blocks, so that a template with 500 fields renders as few cells as one with 20.
const BLOCK_COLUMN_COUNT = 4;

/**
 * The table's dimensions, and the columns around its horizontal scroll offset.
 * The first of `columns` is fixed: `fixedStyle` cancels the offset on the native thread, which is
 * how React Native's own sticky headers work.
 */
const useTableGrid = columns => {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_TABLE_FONT_SCALE);
  const columnWidth = Math.max(
    COLUMN_WIDTH * scale,
    windowWidth / columns.length,
  );
  const [scrollX] = useState(() => new Animated.Value(0));
  const [blockIndex, setBlockIndex] = useState(0);

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setBlockIndex(
            Math.floor(
              nativeEvent.contentOffset.x / columnWidth / BLOCK_COLUMN_COUNT,
            ),
          ),
      }),
    [scrollX, columnWidth],
  );

  const grid = useMemo(() => {
    const [fixedColumn, ...scrollingColumns] = columns;
    const fixedWidth = Math.min(
      columnWidth,
      windowWidth * MAX_FIXED_COLUMN_SHARE,
    );
    const startIndex = Math.max(blockIndex - 1, 0) * BLOCK_COLUMN_COUNT;
    const endIndex =
      (blockIndex + 2) * BLOCK_COLUMN_COUNT +
      Math.ceil(windowWidth / columnWidth);

    return {
      fixedColumn,
      mountedColumns: scrollingColumns.slice(startIndex, endIndex),
      fixedStyle: { transform: [{ translateX: scrollX }] },
      fixedWidth,
      skippedWidth: startIndex * columnWidth,
      columnWidth,
      rowHeight: ROW_HEIGHT * scale,
      tableWidth: fixedWidth + scrollingColumns.length * columnWidth,
      windowWidth,
    };
  }, [columns, blockIndex, columnWidth, scale, scrollX, windowWidth]);

  return { grid, handleScroll };
};

export default useTableGrid;
