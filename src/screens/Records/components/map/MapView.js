import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import EmptyState from '../../../../components/states/EmptyState';
import QueryContent from '../../../../components/states/QueryContent';
import { fitClusters } from '../../../../domain/dataViews/clusters';
import { linkRefetch, useClusters, useRowCount } from '../../hooks/viewQueries';
import ClusterMap from './ClusterMap';

const sumCounts = clusters =>
  clusters.reduce((sum, { count }) => sum + count, 0);

/** The map starts on the extent of all matching submissions, and again when the filters change. */
const MapView = ({ filters, empty, onListArea }) => {
  const { t } = useTranslation();
  const rowCount = useRowCount(filters);
  const overview = linkRefetch(useClusters(filters), rowCount);
  const noPositions = (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('records.map.emptyTitle')}
      message={t('records.map.emptyMessage')}
    />
  );

  return (
    <QueryContent query={overview}>
      {clusters =>
        clusters.length > 0 ? (
          <ClusterMap
            key={JSON.stringify(filters)}
            filters={filters}
            overviewRegion={fitClusters(clusters)}
            unmappedCount={(rowCount.currentData ?? 0) - sumCounts(clusters)}
            onListArea={onListArea}
          />
        ) : (
          <ScrollView>
            {rowCount.currentData === 0 ? empty : noPositions}
          </ScrollView>
        )
      }
    </QueryContent>
  );
};

export default MapView;
