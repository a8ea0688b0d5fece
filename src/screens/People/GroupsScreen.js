import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import RightsCard from '../../components/people/RightsCard';
import List from '../../components/screen/List';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import Text from '../../components/Text';
import { ROUTES } from '../../navigation/routes';
import { useListGroupsQuery } from '../../store/endpoints/groups';

const GroupsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useListGroupsQuery();

  const renderGroup = group => (
    <RightsCard
      icon={
        group.rights.includes('manageGroups')
          ? 'shield-account-outline'
          : 'account-group-outline'
      }
      title={group.name}
      subtitle={t('people.groups.memberCount', { count: group.memberCount })}
      rights={group.rights}
      onPress={() =>
        navigation.navigate(ROUTES.groupEditor, { groupId: group.id })
      }
    />
  );

  return (
    <Screen title={t('people.groups.title')}>
      <OfflineBanner message={t('people.offline')} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            <List
              hasFloatingButton
              items={items}
              renderItem={renderGroup}
              header={
                <Text variant="caption" color="textMuted">
                  {t('people.groups.hint')}
                </Text>
              }
              onRefresh={() => query.refetch().unwrap()}
            />
            <FloatingButton
              label={t('people.groups.create')}
              onPress={() => navigation.navigate(ROUTES.groupEditor)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default GroupsScreen;
