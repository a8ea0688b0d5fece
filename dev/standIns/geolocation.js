import { getSimulation, updateSimulation } from './simulation';

export const GPS_POSITIONS = {
  quayside: { label: 'At Quayside Market', lat: 51.45021, lng: -2.59785 },
  stationRoad: { label: 'At Station Road', lat: 51.44975, lng: -2.58081 },
  downs: { label: 'On the Downs, off site', lat: 51.47205, lng: -2.62311 },
  sydney: { label: 'In Sydney', lat: -33.85678, lng: 151.2153 },
};

const FIX_INTERVAL_MS = 400;
const APPROXIMATE_ACCURACY_METERS = 2000;
// The accuracy of successive fixes, in metres. The last one repeats.
const ACCURACY_SEQUENCES = {
  good: [64, 31, 14, 8],
  weak: [180, 110, 72, 55],
};

const watchPosition = ({ onFix, onServiceDisabled }) => {
  let fixCount = 0;

  const reportFix = () => {
    const {
      gpsPosition = 'quayside',
      gpsSignal = 'good',
      isGpsMocked = false,
      isGpsDisabled,
      locationPermission,
    } = getSimulation();
    const accuracies = ACCURACY_SEQUENCES[gpsSignal];

    if (isGpsDisabled) {
      onServiceDisabled();
    } else if (accuracies) {
      const { lat, lng } = GPS_POSITIONS[gpsPosition];
      onFix({
        lat,
        lng,
        accuracyMeters:
          locationPermission === 'approximate'
            ? APPROXIMATE_ACCURACY_METERS
            : (accuracies[fixCount] ?? accuracies.at(-1)),
        timestamp: Date.now(),
        isMocked: isGpsMocked,
      });
      fixCount += 1;
    }
  };

  reportFix();
  const interval = setInterval(reportFix, FIX_INTERVAL_MS);
  return () => clearInterval(interval);
};

export default {
  watchPosition,
  /** Simulates a user who switches location on and returns to the app. */
  openServiceSettings: async () => updateSimulation({ isGpsDisabled: false }),
};
