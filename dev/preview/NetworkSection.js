import SimulationCheckbox from './SimulationCheckbox';

const NetworkSection = () => (
  <section>
    <h2>Network and storage</h2>
    <SimulationCheckbox name="isOffline" label="Offline" />
    <SimulationCheckbox
      name="isCellular"
      label="Mobile data instead of Wi-Fi"
    />
    <SimulationCheckbox
      name="isServerUnreachable"
      label="Connected, but requests fail"
    />
    <SimulationCheckbox name="isDiskFull" label="Disk full" />
  </section>
);

export default NetworkSection;
