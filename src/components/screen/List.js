import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import usePullToRefresh from './usePullToRefresh';

const getItemId = item => item.id;
// FlashList would otherwise scroll a row that is added at the top out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** Drops a layout event for an index that the cell has left. FlashList throws on one after the list shrinks. */
const ListCell = ({ index, onLayout, ...props }) => {
  const currentIndexRef = useRef(null);
  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);

  const handleLayout = event => {
    if (currentIndexRef.current === index) {
      onLayout(event);
    }
  };

  return <View {...props} onLayout={handleLayout} />;
};

/**
 * A virtualised list of cards. `renderItem(item, index)` returns one; other props go to FlashList.
 * A cell re-renders when its item or `renderItem` changes, but not when only its index does.
 */
const List = ({
  items,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  hasFloatingButton,
  ...props
}) => {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isFocused = useIsFocused();
  const renderCell = useCallback(
    ({ item, index }) => (
      <View style={styles.item}>{renderItem(item, index)}</View>
    ),
    [renderItem, styles],
  );
  const bottomPadding = hasFloatingButton
    ? FLOATING_BUTTON_CLEARANCE
    : spacing.xs;

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? <View style={styles.item}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.item}>{footer}</View> : null
      }
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      // The rows of a hidden screen measure 0, so its list would always be at its end.
      onEndReached={isFocused ? onEndReached : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{
        paddingTop: spacing.lg,
        paddingBottom: insets.bottom + bottomPadding,
      }}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

export default List;
