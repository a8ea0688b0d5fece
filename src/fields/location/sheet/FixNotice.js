import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import PermissionNotice from '../../common/PermissionNotice';

/** The most important reason, if any, why there is no good fix. */
const FixNotice = ({ status, isMocked, isApproximate, hasPlaces }) => {
  const { t } = useTranslation();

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
    return <PermissionNotice message={t('location.approximate')} />;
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
