import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { ROUTES } from '../../../navigation/routes';
import { selectUser } from '../../../store/sessionSlice';

const ProfileSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { displayName, email, photoUrl } = useSelector(selectUser);

  return (
    <Card>
      <ListRow
        leading={
          !isTextLarge && (
            <Avatar name={displayName} photoUrl={photoUrl} size={56} />
          )
        }
        title={displayName}
        onPress={() => navigation.navigate(ROUTES.profile)}
      >
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {email}
        </Text>
        <Text variant="captionStrong" color="accent">
          {t('profile.edit')}
        </Text>
      </ListRow>
    </Card>
  );
};

export default ProfileSection;
