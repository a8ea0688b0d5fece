import { GPS_POSITIONS } from '../standIns/geolocation';
import SimulationCheckbox from './SimulationCheckbox';
import SimulationSelect from './SimulationSelect';

const POSITION_OPTIONS = Object.fromEntries(
  Object.entries(GPS_POSITIONS).map(([key, { label }]) => [key, label]),
);
const SIGNAL_OPTIONS = {
  good: 'Good (8 m)',
  weak: 'Weak (55 m)',
  none: 'None, as in a basement',
};

const GpsSection = () => (
  <section>
    <h2>GPS</h2>
    <SimulationSelect
      name="gpsPosition"
      label="Position"
      options={POSITION_OPTIONS}
    />
    <SimulationSelect
      name="gpsSignal"
      label="Signal"
      options={SIGNAL_OPTIONS}
    />
    <SimulationCheckbox name="isGpsDisabled" label="Location switched off" />
    <SimulationCheckbox name="isGpsMocked" label="Mock location app" />
  </section>
);

export default GpsSection;
