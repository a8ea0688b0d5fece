import { useImperativeHandle, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';

/** Every item is mounted, so a longer list is slow to open. */
export const MAX_SORTABLE_ITEMS = 150;

const getItemId = item => item.id;
const getDefaultLabel = item => item.label ?? item.title;

const moveItem = (items, fromIndex, toIndex) => {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
};

const DragHandle = ({ label, index, itemCount, onMove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const targetIndexes = { moveUp: index - 1, moveDown: index + 1 };
  const actions = Object.entries(targetIndexes)
    .filter(([, targetIndex]) => targetIndex >= 0 && targetIndex < itemCount)
    .map(([name]) => ({ name, label: t(`admin.reorder.${name}`) }));

  const handleAction = ({ nativeEvent }) => {
    const targetIndex = targetIndexes[nativeEvent.actionName];
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('admin.reorder.moved', { position: targetIndex + 1, total: itemCount }),
    );
  };

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('admin.reorder.handle', { name: label })}
        accessibilityActions={actions}
        onAccessibilityAction={handleAction}
        style={styles.handle}
      >
        <Icon name="drag" color="textMuted" />
      </View>
    </Sortable.Handle>
  );
};

/**
 * A scrolling list that is reordered by drag or by accessibility action.
 *
 * `renderItem(item, index, dragHandle)` returns a card. Render `dragHandle` beside the card's
 * Touchable, because a screen reader cannot focus it inside one. `onReorder` receives all
 * items in their new order. `getItemLabel` names an item's handle. Other props go to ScrollView.
 */
const SortableList = ({
  ref,
  items,
  renderItem,
  onReorder,
  keyExtractor = getItemId,
  getItemLabel = getDefaultLabel,
  header,
  footer,
  ...props
}) => {
  const styles = useStyles();
  const { spacing } = useTheme();
  const scrollViewRef = useAnimatedRef();
  useImperativeHandle(ref, () => scrollViewRef.current);

  const renderGridItem = useCallback(
    ({ item, index }) =>
      renderItem(
        item,
        index,
        <DragHandle
          label={getItemLabel(item)}
          index={index}
          itemCount={items.length}
          onMove={targetIndex => onReorder(moveItem(items, index, targetIndex))}
        />,
      ),
    [items, renderItem, getItemLabel, onReorder],
  );

  const handleDragEnd = ({ data, fromIndex, toIndex }) => {
    if (fromIndex !== toIndex) {
      onReorder(data);
    }
  };

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    >
      {header}
      {items.length > 0 && (
        <Sortable.Grid
          customHandle
          data={items}
          keyExtractor={keyExtractor}
          renderItem={renderGridItem}
          onDragEnd={handleDragEnd}
          scrollableRef={scrollViewRef}
          rowGap={spacing.sm}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
        />
      )}
      {footer}
    </Animated.ScrollView>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  content: { gap: spacing.md, padding: spacing.lg },
  handle: {
    width: sizes.touchTarget,
    height: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default SortableList;
