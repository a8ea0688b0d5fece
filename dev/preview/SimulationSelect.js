import { updateSimulation } from '../standIns/simulation';
import { useSimulatedValue } from './SimulationCheckbox';

/** `options` maps each value to its label. The first is the default. */
const SimulationSelect = ({ name, label, options }) => (
  <label className="panel-row">
    {label}
    <select
      value={useSimulatedValue(name) ?? Object.keys(options)[0]}
      onChange={event => updateSimulation({ [name]: event.target.value })}
    >
      {Object.entries(options).map(([value, text]) => (
        <option key={value} value={value}>
          {text}
        </option>
      ))}
    </select>
  </label>
);

export default SimulationSelect;
