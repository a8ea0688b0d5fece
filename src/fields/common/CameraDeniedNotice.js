import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

/** `access` comes from useCameraAccess. */
const CameraDeniedNotice = ({ access }) => {
  const { t } = useTranslation();

  return (
    access.isDenied && (
      <Notice
        tone="warning"
        icon="camera-off-outline"
        message={t('capture.cameraDenied')}
      >
        <Button
          variant="link"
          label={t('common.openSettings')}
          onPress={access.openSettings}
        />
      </Notice>
    )
  );
};

export default CameraDeniedNotice;
