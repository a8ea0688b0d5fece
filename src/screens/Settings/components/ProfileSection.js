import { useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { selectUser } from '../../../store/sessionSlice';

const ProfileSection = () => {
  const { displayName, email } = useSelector(selectUser);

  return (
    <Card>
      <ListRow
        leading={<Avatar name={displayName} size={56} />}
        title={displayName}
        subtitle={email}
      />
    </Card>
  );
};

export default ProfileSection;
