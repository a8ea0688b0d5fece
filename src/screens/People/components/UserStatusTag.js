import { useTranslation } from 'react-i18next';
import Tag from '../../../components/Tag';

const TAG_PROPS = {
  active: { icon: 'check', tone: 'success' },
  invited: { icon: 'email-fast-outline', tone: 'warning' },
  deactivated: { icon: 'cancel', tone: 'error' },
};

const UserStatusTag = ({ status }) => {
  const { t } = useTranslation();

  return <Tag label={t(`people.statuses.${status}`)} {...TAG_PROPS[status]} />;
};

export default UserStatusTag;
