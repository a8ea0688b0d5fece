import { formatCoordinates } from '../../i18n/formatLocation';
import LocationDisplay from './LocationDisplay';
import LocationInput from './LocationInput';

const formatValue = value =>
  value.placeName
    ? `${value.placeName} (${formatCoordinates(value)})`
    : formatCoordinates(value);

export default {
  icon: 'map-marker-outline',
  Input: LocationInput,
  Display: LocationDisplay,
  formatValue,
};
