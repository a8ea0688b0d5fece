import { useTranslation } from 'react-i18next';
import MapPin from '../../components/map/MapPin';
import MarkerMap from '../../components/map/MarkerMap';
import { fitRegion } from '../../domain/location/regions';

const MIN_SPAN_METERS = 200;
const SPAN_PER_ACCURACY_METER = 4;

/** A location value's pin inside its accuracy circle. */
const LocationMap = ({ location }) => {
  const { t } = useTranslation();
  const point = { id: 'location', lat: location.lat, lng: location.lng };
  const radiusMeters = location.accuracyMeters ?? 0;
  const spanMeters = radiusMeters * SPAN_PER_ACCURACY_METER;
  const icon = location.captureSource === 'place' ? 'map-marker' : undefined;

  return (
    <MarkerMap
      region={fitRegion([point], Math.max(spanMeters, MIN_SPAN_METERS))}
      markers={[
        { ...point, label: t('location.pin'), content: <MapPin icon={icon} /> },
      ]}
      circles={radiusMeters > 0 ? [{ ...point, radiusMeters }] : []}
    />
  );
};

export default LocationMap;
