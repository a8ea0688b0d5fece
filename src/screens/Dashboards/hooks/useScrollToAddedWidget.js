import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns the list's ref. Scrolls to `route.params.addedWidgetId` once `items` has that widget. */
const useScrollToAddedWidget = items => {
  const navigation = useNavigation();
  const addedWidgetId = useRoute().params?.addedWidgetId;
  const listRef = useRef(null);
  const isListed = items.some(({ widget }) => widget.id === addedWidgetId);

  useEffect(() => {
    if (isListed) {
      // The server puts a new widget last.
      listRef.current.scrollToEnd({ animated: false });
      navigation.setParams({ addedWidgetId: undefined });
    }
  }, [isListed, navigation]);

  return listRef;
};

export default useScrollToAddedWidget;
