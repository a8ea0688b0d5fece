import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import PagedList from '../../../components/screen/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import Text from '../../../components/Text';
import useRefetchAfterSync from '../../../hooks/useRefetchAfterSync';
import { useSearchSubmissionsInfiniteQuery } from '../../../store/endpoints/search';
import SearchHitCard from './SearchHitCard';

const renderHit = hit => <SearchHitCard hit={hit} />;

const getSummaryKey = query => {
  if (!query.currentData) {
    return 'search.searching';
  }
  return query.hasNextPage ? 'search.partialCount' : 'search.count';
};

const SearchResults = ({ queryText }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const query = useSearchSubmissionsInfiniteQuery(queryText);
  useRefetchAfterSync(query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText]);

  // While the next query loads, `data` holds the previous hits, which flicker less than a skeleton.
  const hitCount = query.data?.pages.flatMap(page => page.items).length ?? 0;
  const visibleData =
    query.isFetching && hitCount > 0 ? query.data : query.currentData;

  return (
    <PagedList
      ref={listRef}
      query={{ ...query, currentData: visibleData }}
      renderItem={renderHit}
      onScrollBeginDrag={Keyboard.dismiss}
      header={
        hitCount > 0 && (
          <Text variant="captionStrong" color="textMuted" aria-live="polite">
            {t(getSummaryKey(query), { count: hitCount })}
          </Text>
        )
      }
      empty={
        <EmptyState
          icon="magnify-close"
          tone="textMuted"
          title={t('common.noMatches', { query: queryText })}
          message={t('search.noMatchesHint')}
        />
      }
    />
  );
};

export default SearchResults;
