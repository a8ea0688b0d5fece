import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePullToRefresh from '../../../../components/screen/usePullToRefresh';
import QueryContent from '../../../../components/states/QueryContent';
import { QueryRetryNotice } from '../../../../components/states/RetryNotice';
import { makeStyles, useTheme } from '../../../../theme';
import { DRAW_DISTANCE } from '../ListView';
import TableRow from './TableRow';

const TableBody = ({ query, submissions, layoutsByVersion, grid, empty }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  const viewportStyle = [grid.fixedStyle, { width: grid.windowWidth }];

  if (submissions.length === 0) {
    return (
      <Animated.View style={[viewportStyle, styles.placeholder]}>
        <QueryContent query={query}>
          {() => <ScrollView>{empty}</ScrollView>}
        </QueryContent>
      </Animated.View>
    );
  }

  return (
    <FlashList
      data={submissions}
      keyExtractor={submission => submission.id}
      renderItem={({ item }) => (
        <TableRow
          submission={item}
          layout={layoutsByVersion.get(item.templateVersion)}
          grid={grid}
        />
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <Animated.View style={[viewportStyle, styles.footer]}>
            {query.isFetching && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
              />
            )}
            <QueryRetryNotice
              query={{ ...query, refetch: query.fetchNextPage }}
            />
          </Animated.View>
        ) : null
      }
      onEndReached={() =>
        navigation.isFocused() && query.hasNextPage && query.fetchNextPage()
      }
      onEndReachedThreshold={3}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  placeholder: { flex: 1 },
  footer: { minHeight: sizes.control, padding: spacing.lg },
}));

export default TableBody;
