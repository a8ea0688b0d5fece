import { colord } from 'colord';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { fitRegion } from '../../domain/location/regions';
import { formatCoordinates } from '../../i18n/formatLocation';
import { makeStyles, useTheme } from '../../theme';
import IconBadge from '../IconBadge';
import { Column } from '../Layout';
import Text from '../Text';
import MapPin from './MapPin';

const MapFallback = ({ position }) => {
  const { t } = useTranslation();

  return (
    <Column fill gap="sm" padding="md" align="center" justify="center">
      <IconBadge icon="map-marker-outline" />
      <Text variant="label" align="center">
        {position ? formatCoordinates(position) : t('location.mapUnavailable')}
      </Text>
    </Column>
  );
};

/**
 * A static map of a fixed height or, with `isInteractive`, a pannable one that fills its parent.
 *
 * - `markers`: `{ id, lat, lng, label }`, and optionally `onPress` and `content`, an element
 *   that is centred on the position. Without a map key, a static map shows the coordinates of
 *   the last marker, which is the topmost.
 * - `circles`: `{ id, lat, lng, radiusMeters }`.
 * - `region`: `{ lat, lng, latDelta, lngDelta }`. The camera moves when its values change.
 *   The default fits the markers.
 * - `onRegionChange(region)` reports the visible region after the camera has stopped.
 */
const MarkerMap = ({
  markers,
  circles = [],
  region = fitRegion(markers),
  isInteractive = false,
  onRegionChange,
  style,
}) => {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const { isAvailable, MapView } = useDevice().map;
  const { lat, lng, latDelta, lngDelta } = region;
  const stableRegion = useMemo(
    () => ({ lat, lng, latDelta, lngDelta }),
    [lat, lng, latDelta, lngDelta],
  );
  const circleColors = {
    fillColor: colord(colors.accent).alpha(0.16).toRgbString(),
    strokeColor: colord(colors.accent).alpha(0.4).toRgbString(),
  };

  return (
    <View
      style={[
        styles.frame,
        isInteractive ? styles.interactive : styles.static,
        style,
      ]}
    >
      {isAvailable ? (
        <MapView
          region={stableRegion}
          markers={markers.map(marker => ({
            ...marker,
            content: marker.content ?? <MapPin />,
          }))}
          circles={circles.map(circle => ({ ...circle, ...circleColors }))}
          isInteractive={isInteractive}
          mode={mode}
          onRegionChange={onRegionChange}
        />
      ) : (
        <MapFallback position={isInteractive ? null : markers.at(-1)} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.background },
  interactive: { flex: 1 },
  static: { height: 136, borderRadius: radii.input, pointerEvents: 'none' },
}));

export default MarkerMap;
