import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { getUserStatus } from '../../../domain/people';
import { formatTimestamp } from '../../../i18n/format';
import UserStatusTag from './UserStatusTag';

const UserSummary = ({ user }) => {
  const { t } = useTranslation();

  return (
    <Card padding="lg">
      <Row gap="lg">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={64} />
        <Column fill gap="xs">
          <Text variant="sheetTitle">{user.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {user.lastSignedInAt
              ? t('people.user.lastSignedIn', {
                  time: formatTimestamp(user.lastSignedInAt),
                })
              : t('people.user.neverSignedIn')}
          </Text>
          <Row>
            <UserStatusTag status={getUserStatus(user)} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default UserSummary;
