import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../../components/IconButton';
import { Column } from '../../../../components/Layout';
import MarkerMap from '../../../../components/map/MarkerMap';
import { QueryRetryNotice } from '../../../../components/states/RetryNotice';
import Tag from '../../../../components/Tag';
import {
  expandRegion,
  fitClusters,
  getViewport,
  isExpandable,
  mergeOverlappingClusters,
  panToPosition,
} from '../../../../domain/dataViews/clusters';
import { formatNumber } from '../../../../i18n/format';
import formatRecordCount from '../../../../i18n/formatRecordCount';
import { makeStyles } from '../../../../theme';
import { FLOATING_SHADOW } from '../../../../theme/tokens';
import { useClusters } from '../../hooks/viewQueries';
import ClusterCard from './ClusterCard';
import ClusterPin from './ClusterPin';

const getClusterId = ({ count, bounds }) =>
  [count, ...Object.values(bounds)].join();

/** The previous region's pins stay until the new ones have loaded. */
const useVisibleClusters = ({ filters, region, size }) => {
  const visibleRegion = expandRegion(region, size);
  const query = useClusters(filters, getViewport(visibleRegion));
  const worldWidth = (size.width * 360) / visibleRegion.lngDelta;
  const clusters = useMemo(
    () => mergeOverlappingClusters(query.data ?? [], worldWidth),
    [query.data, worldWidth],
  );

  return { query, clusters };
};

const ClusterMap = ({ filters, overviewRegion, unmappedCount, onListArea }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(useWindowDimensions());
  const [region, setRegion] = useState(overviewRegion);
  const [selectedCluster, setSelectedCluster] = useState(null);
  const { query, clusters } = useVisibleClusters({ filters, region, size });
  const selectedId = selectedCluster && getClusterId(selectedCluster);

  const showRegion = nextRegion => {
    setSelectedCluster(null);
    setRegion(nextRegion);
  };

  const selectCluster = cluster => {
    setSelectedCluster(cluster);
    setRegion(panToPosition(region, cluster, size));
  };

  const buildMarker = cluster => ({
    id: getClusterId(cluster),
    lat: cluster.lat,
    lng: cluster.lng,
    label: formatRecordCount(cluster.count),
    content: (
      <ClusterPin
        count={cluster.count}
        isSelected={getClusterId(cluster) === selectedId}
      />
    ),
    onPress: () =>
      isExpandable(cluster)
        ? showRegion(fitClusters([cluster]))
        : selectCluster(cluster),
  });

  // A screen that another one covers may be laid out with no size.
  const storeSize = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && layout.height > 0 && setSize(layout);

  return (
    <Column fill onLayout={storeSize}>
      <MarkerMap
        isInteractive
        region={region}
        markers={clusters.map(buildMarker)}
        onRegionChange={setRegion}
      />
      {unmappedCount > 0 && (
        <View style={styles.unmappedCount}>
          <Tag
            icon="map-marker-off-outline"
            label={t('records.map.withoutPosition', {
              number: formatNumber(unmappedCount),
            })}
          />
        </View>
      )}
      <IconButton
        icon="fit-to-screen-outline"
        color="text"
        label={t('records.map.showAll')}
        isBusy={query.isFetching}
        onPress={() => showRegion(overviewRegion)}
        style={styles.overviewButton}
      />
      <View style={[styles.overlay, { marginBottom: insets.bottom }]}>
        <QueryRetryNotice query={query} />
        {selectedCluster && (
          <ClusterCard
            cluster={selectedCluster}
            filters={filters}
            onListArea={onListArea}
            onClose={() => setSelectedCluster(null)}
          />
        )}
      </View>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  unmappedCount: { position: 'absolute', top: spacing.md, start: spacing.lg },
  overviewButton: {
    position: 'absolute',
    top: spacing.md,
    end: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  overlay: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: spacing.md,
    gap: spacing.sm,
  },
}));

export default ClusterMap;
