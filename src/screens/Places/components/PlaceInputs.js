import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import FormTextInput from '../../../components/inputs/FormTextInput';
import MapPin from '../../../components/map/MapPin';
import MarkerMap from '../../../components/map/MarkerMap';
import {
  containsLink,
  parsePastedPosition,
} from '../../../domain/location/pastedPositions';
import { sanitizeText } from '../../../domain/text';
import LocationButton from '../../../fields/location/LocationButton';
import { formatCoordinates } from '../../../i18n/formatLocation';

const MAX_NAME_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 300;
const TARGET_ACCURACY_METERS = 20;

const PlaceInputs = ({ form: { control, setValue } }) => {
  const { t } = useTranslation();
  const position = parsePastedPosition(
    useWatch({ control, name: 'positionText' }),
  );

  const validatePosition = text =>
    parsePastedPosition(text) !== null ||
    t(
      containsLink(text)
        ? 'places.linkWithoutPosition'
        : 'places.invalidPosition',
    );

  const setPosition = location =>
    setValue('positionText', formatCoordinates(location), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <Card gap="lg" padding="lg">
        <FormTextInput
          control={control}
          name="name"
          validate={text =>
            sanitizeText(text) !== '' || t('places.nameRequired')
          }
          label={t('places.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FormTextInput
          control={control}
          name="address"
          label={t('places.address')}
          hint={t('places.addressHint')}
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="words"
        />
      </Card>
      <Card gap="md" padding="lg">
        <FormTextInput
          control={control}
          name="positionText"
          validate={validatePosition}
          label={t('places.position')}
          hint={t('places.positionHint')}
          placeholder={t('places.positionPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {position && (
          <MarkerMap
            markers={[
              {
                ...position,
                id: 'place',
                label: formatCoordinates(position),
                content: <MapPin icon="map-marker" />,
              },
            ]}
          />
        )}
        <LocationButton
          label={t('places.useCurrentPosition')}
          targetAccuracyMeters={TARGET_ACCURACY_METERS}
          offersPlaces={false}
          onCapture={setPosition}
        />
      </Card>
    </>
  );
};

export default PlaceInputs;
