import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import SearchInput from '../../../components/inputs/SearchInput';
import ListRow from '../../../components/ListRow';
import List from '../../../components/screen/List';
import EmptyState from '../../../components/states/EmptyState';
import { TabBar } from '../../../components/Tabs';
import { searchPlaces } from '../../../domain/location/places';
import useSyncNow from '../../../hooks/useSyncNow';
import { formatCoordinates } from '../../../i18n/formatLocation';
import {
  selectArchivedPlaces,
  selectPlaces,
} from '../../../store/selectors/places';

const PAGE_SIZE = 100;

const describeEmptyList = ({ t, query, hasArchivedPlaces, onImport }) => {
  if (query) {
    return {
      icon: 'magnify',
      title: t('common.noMatches', { query }),
      message: t('places.noMatchesHint'),
    };
  }
  if (hasArchivedPlaces) {
    return {
      icon: 'map-marker-off-outline',
      title: t('places.noActiveTitle'),
      message: t('places.noActiveMessage'),
    };
  }
  return {
    icon: 'map-marker-plus-outline',
    title: t('places.emptyTitle'),
    message: t('places.emptyMessage'),
    action: {
      variant: 'outline',
      icon: 'table-arrow-up',
      label: t('places.importAction'),
      onPress: onImport,
    },
  };
};

const PlaceCard = ({ place, onPress }) => (
  <Card>
    <ListRow
      icon={place.isArchived ? 'archive-outline' : 'map-marker-outline'}
      tone={place.isArchived ? 'textMuted' : 'accent'}
      title={place.name}
      subtitle={place.address || formatCoordinates(place)}
      onPress={onPress}
    />
  </Card>
);

const PlaceList = ({ onOpen, onImport }) => {
  const { t } = useTranslation();
  const activePlaces = useSelector(selectPlaces);
  const archivedPlaces = useSelector(selectArchivedPlaces);
  const [startSync] = useSyncNow();
  const [tabKey, setTabKey] = useState('active');
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  const hasArchivedPlaces = archivedPlaces.length > 0;
  if (tabKey === 'archived' && !hasArchivedPlaces) {
    setTabKey('active');
  }
  const places = tabKey === 'archived' ? archivedPlaces : activePlaces;
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchPlaces(places, deferredQuery),
    [places, deferredQuery],
  );

  // Rows measure 0 while their screen is hidden, so FlashList would mount every row that it is given.
  const showNextPage = () => {
    if (rowLimit < matches.length) {
      setRowLimit(rowLimit + PAGE_SIZE);
    }
  };

  return (
    <>
      {hasArchivedPlaces && (
        <TabBar
          tabs={[
            { key: 'active', label: t('places.active') },
            {
              key: 'archived',
              label: t('places.archived'),
              count: archivedPlaces.length,
            },
          ]}
          activeKey={tabKey}
          onChange={setTabKey}
        />
      )}
      <List
        key={tabKey}
        items={matches.slice(0, rowLimit)}
        onEndReached={showNextPage}
        renderItem={place => (
          <PlaceCard place={place} onPress={() => onOpen(place)} />
        )}
        header={
          (places.length > 0 || query !== '') && (
            <SearchInput
              label={t('places.search')}
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        empty={
          <EmptyState
            {...describeEmptyList({
              t,
              query: deferredQuery,
              hasArchivedPlaces,
              onImport,
            })}
          />
        }
        onRefresh={startSync}
        hasFloatingButton
      />
    </>
  );
};

export default PlaceList;
