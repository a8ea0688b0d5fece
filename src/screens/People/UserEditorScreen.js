import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import { useListGroupsQuery } from '../../store/endpoints/groups';
import { useGetUserQuery } from '../../store/endpoints/users';
import InvitationForm from './components/InvitationForm';
import UserForm from './components/UserForm';

/** Edits the user with `userId`, or invites a new one. */
const UserEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const groupsQuery = useListGroupsQuery();
  const userQuery = useGetUserQuery(userId, { skip: !userId });

  return (
    <Screen
      title={userId ? t('people.user.title') : t('people.invitation.title')}
    >
      <OfflineBanner message={t('people.offline')} />
      <QueryContent query={groupsQuery}>
        {({ items: groups }) =>
          userId ? (
            <QueryContent query={userQuery}>
              {user => <UserForm user={user} groups={groups} />}
            </QueryContent>
          ) : (
            <InvitationForm groups={groups} />
          )
        }
      </QueryContent>
    </Screen>
  );
};

export default UserEditorScreen;
