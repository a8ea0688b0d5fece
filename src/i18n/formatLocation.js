import { formatNumber } from './format';
import i18next from './index';

const METERS_PER_KILOMETER = 1000;
const MAX_FRACTIONAL_KILOMETERS = 100;

/** "410 m", "1.2 km" or "135 km". */
export const formatDistance = meters => {
  if (Math.round(meters) < METERS_PER_KILOMETER) {
    return i18next.t('location.meters', {
      distance: formatNumber(Math.round(meters)),
    });
  }
  const kilometers = meters / METERS_PER_KILOMETER;
  const decimalCount = kilometers < MAX_FRACTIONAL_KILOMETERS ? 1 : 0;
  return i18next.t('location.kilometers', {
    distance: formatNumber(Number(kilometers.toFixed(decimalCount))),
  });
};

/** "± 8 m". */
export const formatAccuracy = meters =>
  i18next.t('location.accuracy', { distance: formatDistance(meters) });

/** "51.45021, -2.59785" in every locale, because that is the form that maps apps accept. */
export const formatCoordinates = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
