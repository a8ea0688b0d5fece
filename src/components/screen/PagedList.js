import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import Button from '../Button';
import QueryContent from '../states/QueryContent';
import List from './List';

/** A List over an RTK infinite query, with its loading and error states. Other props go to List. */
const PagedList = ({ query, ...props }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currentData, hasNextPage, isError, isFetching } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );
  const loadNextPage = () =>
    hasNextPage && !isFetching && query.fetchNextPage();

  const footer =
    isError && !isFetching ? (
      <Button
        variant="outline"
        icon="refresh"
        label={t('common.retry')}
        onPress={loadNextPage}
      />
    ) : (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
      />
    );

  return (
    <QueryContent query={query}>
      {() => (
        <List
          items={items}
          footer={hasNextPage && footer}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          onRefresh={() => query.refetch().unwrap()}
          {...props}
        />
      )}
    </QueryContent>
  );
};

export default PagedList;
