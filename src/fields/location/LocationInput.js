import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { Column } from '../../components/Layout';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import LocationButton from './LocationButton';
import LocationDetails from './LocationDetails';
import LocationMap from './LocationMap';

const LocationInput = ({ field, value, onChange }) => {
  const { t } = useTranslation();
  const removalSheet = useSheet();

  const confirmRemoval = () =>
    removalSheet.open({
      title: t('location.removeTitle'),
      message: t('location.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => onChange(null),
    });

  return (
    <Column gap="md">
      {value && (
        <Column gap="sm">
          <LocationMap location={value} />
          <LocationDetails
            location={value}
            action={
              <IconButton
                icon="trash-can-outline"
                label={t('location.remove')}
                onPress={confirmRemoval}
              />
            }
          />
        </Column>
      )}
      <LocationButton
        label={t(value ? 'location.update' : 'location.add')}
        targetAccuracyMeters={field.targetAccuracyMeters}
        offersPlaces={field.offersPlaces}
        onCapture={onChange}
      />
      <ConfirmSheet sheet={removalSheet} />
    </Column>
  );
};

export default LocationInput;
