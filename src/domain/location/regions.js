import { METERS_PER_LATITUDE_DEGREE } from './distances';

const MIN_SPAN_METERS = 250;
const PADDING_FACTOR = 1.7;
const WORLD_REGION = { lat: 20, lng: 0, latDelta: 120, lngDelta: 340 };

const getRange = numbers => {
  const min = numbers.reduce((first, second) => Math.min(first, second));
  const max = numbers.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: max - min };
};

/** The shorter way round the globe, which may cross the antimeridian. */
const getLongitudeRange = longitudes => {
  const range = getRange(longitudes);
  if (range.span <= 180) {
    return range;
  }
  const { center, span } = getRange(longitudes.map(lng => (lng + 360) % 360));
  return span < range.span
    ? { center: center > 180 ? center - 360 : center, span }
    : range;
};

/** The map region `{ lat, lng, latDelta, lngDelta }` that shows all `positions` with a margin. */
export const fitRegion = (positions, minSpanMeters = MIN_SPAN_METERS) => {
  if (positions.length === 0) {
    return WORLD_REGION;
  }
  const latitudes = getRange(positions.map(({ lat }) => lat));
  const longitudes = getLongitudeRange(positions.map(({ lng }) => lng));
  const minDelta = minSpanMeters / METERS_PER_LATITUDE_DEGREE;
  const getDelta = ({ span }, maxDelta) =>
    Math.min(Math.max(span * PADDING_FACTOR, minDelta), maxDelta);

  return {
    lat: latitudes.center,
    lng: longitudes.center,
    latDelta: getDelta(latitudes, WORLD_REGION.latDelta),
    lngDelta: getDelta(longitudes, WORLD_REGION.lngDelta),
  };
};
