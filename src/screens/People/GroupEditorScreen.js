import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import { useGetGroupQuery } from '../../store/endpoints/groups';
import GroupForm from './components/GroupForm';

const NEW_GROUP = { name: '', rights: [], memberIds: [], isDefault: false };

/** Edits the group with `groupId`, or creates one. */
const GroupEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const groupId = route.params?.groupId;
  const query = useGetGroupQuery(groupId, { skip: !groupId });

  return (
    <Screen
      title={groupId ? t('people.group.title') : t('people.groups.create')}
      subtitle={query.currentData?.name}
    >
      <OfflineBanner message={t('people.offline')} />
      {groupId ? (
        <QueryContent query={query}>
          {group => <GroupForm group={group} />}
        </QueryContent>
      ) : (
        <GroupForm group={NEW_GROUP} />
      )}
    </Screen>
  );
};

export default GroupEditorScreen;
