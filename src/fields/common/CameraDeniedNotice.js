import { useTranslation } from 'react-i18next';
import PermissionNotice from './PermissionNotice';

/** `access` comes from useCameraAccess. */
const CameraDeniedNotice = ({ access }) => {
  const { t } = useTranslation();

  return (
    access.isDenied && (
      <PermissionNotice
        icon="camera-off-outline"
        message={t('capture.cameraDenied')}
      />
    )
  );
};

export default CameraDeniedNotice;
