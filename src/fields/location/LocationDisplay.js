import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { showErrorToast } from '../../components/Toast';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import LocationDetails from './LocationDetails';

const LocationDisplay = ({ value }) => {
  const { t } = useTranslation();
  const { map } = useDevice();
  const [openMapsApp] = useAsyncAction(() => map.openMapsApp(value), {
    onError: () => showErrorToast('maps_app_missing'),
  });

  return (
    <LocationDetails
      location={value}
      action={
        <IconButton
          icon="map-search-outline"
          color="accent"
          label={t('location.openMapsApp')}
          onPress={openMapsApp}
        />
      }
    />
  );
};

export default LocationDisplay;
