import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../../components/Button';
import useSheet from '../../components/sheets/useSheet';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePermission from '../../hooks/usePermission';
import { isLocationPermitted } from '../../hooks/usePositionWatch';
import PermissionNotice from '../common/PermissionNotice';
import LocationSheet from './sheet/LocationSheet';

/** Asks for the permission and opens the location sheet. `onCapture` receives a location value. */
const LocationButton = ({ label, ...sheetProps }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { status, requestPermission } = usePermission('location');

  const [openSheet] = useAsyncAction(async () => {
    if (isLocationPermitted(await requestPermission())) {
      sheet.open();
    }
  });

  return (
    <>
      {status === 'denied' && (
        <PermissionNotice
          icon="map-marker-off-outline"
          message={t('location.denied', { context: Platform.OS })}
        />
      )}
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={label}
        onPress={openSheet}
      />
      {sheet.isOpen && isLocationPermitted(status) && (
        <LocationSheet
          sheet={sheet}
          isApproximate={status === 'approximate'}
          {...sheetProps}
        />
      )}
    </>
  );
};

export default LocationButton;
