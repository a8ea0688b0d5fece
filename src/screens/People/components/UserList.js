import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/screen/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import { ROUTES } from '../../../navigation/routes';
import { useListGroupsQuery } from '../../../store/endpoints/groups';
import { useListUsersInfiniteQuery } from '../../../store/endpoints/users';
import UserCard from './UserCard';

const UserListEmpty = ({ searchText, tabKey }) => {
  const { t } = useTranslation();

  return searchText ? (
    <EmptyState
      icon="account-search-outline"
      title={t('common.noMatches', { query: searchText })}
      message={t('people.users.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t(`people.users.empty.${tabKey}.title`)}
      message={t(`people.users.empty.${tabKey}.message`)}
    />
  );
};

const UserList = ({ searchText, tabKey }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useListGroupsQuery().data?.items ?? [];
  const query = useListUsersInfiniteQuery({
    q: searchText,
    status: tabKey === 'all' ? undefined : tabKey,
  });

  const renderUser = user => (
    <UserCard
      user={user}
      groups={groups.filter(group => user.groupIds.includes(group.id))}
      onPress={() =>
        navigation.navigate(ROUTES.userEditor, { userId: user.id })
      }
    />
  );

  return (
    <>
      <PagedList
        hasFloatingButton
        query={query}
        renderItem={renderUser}
        empty={<UserListEmpty searchText={searchText} tabKey={tabKey} />}
      />
      {query.data && (
        <FloatingButton
          icon="account-plus-outline"
          label={t('people.users.invite')}
          onPress={() => navigation.navigate(ROUTES.userEditor)}
        />
      )}
    </>
  );
};

export default UserList;
