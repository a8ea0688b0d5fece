import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';

/** Reports a missing permission, with a link to the system settings. */
const PermissionNotice = ({ icon, message }) => {
  const { t } = useTranslation();
  const { permissions } = useDevice();

  return (
    <Notice
      tone="warning"
      icon={icon}
      message={message}
      action={{
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      }}
    />
  );
};

export default PermissionNotice;
