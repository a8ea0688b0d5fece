// react-native-actions-sheet covers a sheet with a pan gesture of Gesture Handler's version 2 API.
// Its own ScrollView and FlatList resolve to version 3 components, which ignore
// simultaneousHandlers, so on a phone the pan would cancel their scrolling.
import { useState } from 'react';
import { useScrollHandlers } from 'react-native-actions-sheet';
import {
  Gesture,
  GestureDetector,
  LegacyFlatList,
  LegacyScrollView,
} from 'react-native-gesture-handler';
import { Column } from '../Layout';

const UNREACHABLE_DISTANCE = 10000;

export const SheetScrollView = props => (
  <LegacyScrollView bounces={false} {...useScrollHandlers()} {...props} />
);

export const SheetList = props => (
  <LegacyFlatList bounces={false} {...useScrollHandlers()} {...props} />
);

/**
 * Leaves vertical drags to its children, such as picker wheels. The sheet's pan takes them even
 * with gestureEnabled={false}, so it is made to wait for a gesture that never activates.
 */
export const SheetPanBlocker = props => {
  const [sheetPanRef] = useScrollHandlers().simultaneousHandlers;
  const [gesture] = useState(() =>
    Gesture.Pan()
      .minDistance(UNREACHABLE_DISTANCE)
      .blocksExternalGesture(sheetPanRef),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="auto" userSelect="auto">
      <Column collapsable={false} {...props} />
    </GestureDetector>
  );
};
