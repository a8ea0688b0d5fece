import { useSyncExternalStore } from 'react';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../standIns/simulation';

export const useSimulatedValue = name =>
  useSyncExternalStore(subscribeToSimulation, () => getSimulation()[name]);

const SimulationCheckbox = ({ name, label }) => (
  <label className="panel-row">
    {label}
    <input
      type="checkbox"
      checked={Boolean(useSimulatedValue(name))}
      onChange={event => updateSimulation({ [name]: event.target.checked })}
    />
  </label>
);

export default SimulationCheckbox;
