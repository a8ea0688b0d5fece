import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useDevice } from '../../../device/DeviceContext';

/** The most important reason, if any, why there is no good fix. */
const FixNotice = ({ status, isMocked, isApproximate, hasPlaces }) => {
  const { t } = useTranslation();
  const { permissions } = useDevice();

  if (status === 'serviceDisabled') {
    return (
      <Notice
        tone="warning"
        icon="map-marker-off-outline"
        message={t('location.serviceDisabled')}
      />
    );
  }
  if (isMocked) {
    return <Notice tone="error" message={t('location.mocked')} />;
  }
  if (isApproximate && status !== 'accurate') {
    return (
      <Notice tone="warning" message={t('location.approximate')}>
        <Button
          variant="link"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      </Notice>
    );
  }
  if (status === 'noFix') {
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        message={t(hasPlaces ? 'location.noFixWithPlaces' : 'location.noFix')}
      />
    );
  }
  return (
    status === 'inaccurate' && (
      <Notice tone="warning" message={t('location.inaccurate')} />
    )
  );
};

export default FixNotice;
