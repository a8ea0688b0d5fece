import MapsAppButton from '../../components/map/MapsAppButton';
import LocationDetails from './LocationDetails';

const LocationDisplay = ({ value }) => (
  <LocationDetails
    location={value}
    action={<MapsAppButton position={value} />}
  />
);

export default LocationDisplay;
