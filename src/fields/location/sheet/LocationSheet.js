import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import { useDevice } from '../../../device/DeviceContext';
import { buildLocationValue } from '../../../domain/location/values';
import useAsyncAction from '../../../hooks/useAsyncAction';
import FixNotice from './FixNotice';
import FixProgress from './FixProgress';
import { NearbyPlaces, PlaceSearch } from './PlaceOptions';
import useFixStatus from './useFixStatus';
import usePlaceChoice from './usePlaceChoice';

const ServiceButtons = ({ onRetry }) => {
  const { t } = useTranslation();
  const { geolocation } = useDevice();

  return (
    <>
      <Button
        label={t('location.enableService')}
        onPress={geolocation.openServiceSettings}
      />
      <Button variant="outline" label={t('common.retry')} onPress={onRetry} />
    </>
  );
};

const ConfirmButton = ({ status, place, onPress }) => {
  const { t } = useTranslation();

  if (status === 'improving' || status === 'inaccurate') {
    return (
      <Button
        variant="outline"
        label={t('location.useAnyway')}
        onPress={onPress}
      />
    );
  }
  if (status === 'noFix' && place) {
    return <Button label={t('location.usePlace')} onPress={onPress} />;
  }
  return (
    <Button
      label={t('location.useLocation')}
      disabled={status !== 'accurate'}
      onPress={onPress}
    />
  );
};

/** The GPS runs for as long as this is mounted. */
const LocationSheet = ({
  sheet,
  targetAccuracyMeters,
  offersPlaces,
  isApproximate,
  onCapture,
}) => {
  const { t } = useTranslation();
  const { position, status, restartWatch } = useFixStatus({
    targetAccuracyMeters,
    isApproximate,
  });
  const placeChoice = usePlaceChoice({ position, offersPlaces });
  const [isSearchRequested, setIsSearchRequested] = useState(false);

  const { place } = placeChoice;
  const hasPlaces = placeChoice.places.length > 0;
  const isServiceDisabled = status === 'serviceDisabled';
  const isGaugeReplaced = status === 'noFix' || isSearchRequested;

  const [confirmLocation] = useAsyncAction(async () => {
    onCapture(buildLocationValue({ position, place }));
    await sheet.close();
  });

  const content = isGaugeReplaced ? (
    hasPlaces && <PlaceSearch position={position} placeChoice={placeChoice} />
  ) : (
    <>
      <FixProgress
        position={position}
        status={status}
        targetAccuracyMeters={targetAccuracyMeters}
      />
      {hasPlaces && position && (
        <NearbyPlaces
          position={position}
          placeChoice={placeChoice}
          onSearch={() => setIsSearchRequested(true)}
        />
      )}
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={t('location.title')}
      footer={
        isServiceDisabled ? (
          <ServiceButtons onRetry={restartWatch} />
        ) : (
          <ConfirmButton
            status={status}
            place={place}
            onPress={confirmLocation}
          />
        )
      }
    >
      <FixNotice
        status={status}
        isMocked={position?.isMocked}
        isApproximate={isApproximate}
        hasPlaces={hasPlaces}
      />
      {!isServiceDisabled && content}
    </Sheet>
  );
};

export default LocationSheet;
