import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import IconButton from '../IconButton';
import { showErrorToast } from '../Toast';

/** Shows `position`, a `{ lat, lng }`, in the phone's own maps app. */
const MapsAppButton = ({ position }) => {
  const { t } = useTranslation();
  const { map } = useDevice();
  const [openMapsApp] = useAsyncAction(() => map.openMapsApp(position), {
    onError: () => showErrorToast('maps_app_missing'),
  });

  return (
    <IconButton
      icon="map-search-outline"
      color="accent"
      label={t('location.openMapsApp')}
      onPress={openMapsApp}
    />
  );
};

export default MapsAppButton;
