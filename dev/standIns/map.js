import { showToast } from '../../src/components/Toast';
import MapView from './mapView/MapView';

export default {
  isAvailable: true,
  MapView,
  openMapsApp: async ({ lat, lng }) =>
    showToast(`A phone opens its maps app at ${lat}, ${lng}`),
};
