import { getPermissionKey, PERMISSION_NAMES } from '../standIns/permissions';
import SimulationSelect from './SimulationSelect';

const OPTIONS = { granted: 'Allowed', denied: 'Denied' };
const LOCATION_OPTIONS = { ...OPTIONS, approximate: 'Approximate only' };

const PermissionSection = () => (
  <section>
    <h2>Permissions</h2>
    {PERMISSION_NAMES.map(name => (
      <SimulationSelect
        key={name}
        name={getPermissionKey(name)}
        label={name[0].toUpperCase() + name.slice(1)}
        options={name === 'location' ? LOCATION_OPTIONS : OPTIONS}
      />
    ))}
  </section>
);

export default PermissionSection;
