import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { getUserStatus } from '../../../domain/people';
import { makeStyles } from '../../../theme';
import UserStatusTag from './UserStatusTag';

const UserCard = ({ user, groups, onPress }) => {
  const styles = useStyles();
  const status = getUserStatus(user);

  return (
    <Card>
      <ListRow
        leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
        title={user.displayName}
        onPress={onPress}
      >
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {user.email}
        </Text>
        <Row wrap gap="xs" style={styles.tags}>
          {status !== 'active' && <UserStatusTag status={status} />}
          {groups.map(group => (
            <Tag
              key={group.id}
              label={group.name}
              tone={user.active ? 'accent' : 'textMuted'}
            />
          ))}
        </Row>
      </ListRow>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tags: { marginTop: spacing.xs },
}));

export default UserCard;
