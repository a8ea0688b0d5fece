import { RefreshControl } from 'react-native';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme';

/** Returns a scroll view's `refreshControl`. It spins until `onRefresh` settles. */
const usePullToRefresh = onRefresh => {
  const { colors } = useTheme();
  const [refreshData, isRefreshing] = useAsyncAction(onRefresh);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshData}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
};

export default usePullToRefresh;
