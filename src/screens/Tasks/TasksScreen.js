import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FloatingButton from '../../components/FloatingButton';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import Tabs from '../../components/Tabs';
import { canViewTeamTasks, isOpenTask } from '../../domain/tasks/status';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import { ROUTES } from '../../navigation/routes';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectOwnTasks } from '../../store/selectors/tasks';
import { selectUser } from '../../store/sessionSlice';
import OwnerChips from './components/OwnerChips';
import OwnTaskList from './components/OwnTaskList';
import TeamTaskList from './components/TeamTaskList';
import { TAB_QUERIES } from './taskListItems';

/** Route params: optionally `owner`, mine or team. */
const TasksScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const title = useMenuLabel('tasks');
  const canPlan = useHasRight('planTasks');
  const canViewTeam = canViewTeamTasks(useSelector(selectUser));
  const isOnline = useSelector(selectIsOnline);
  const openCount = useSelector(selectOwnTasks).filter(isOpenTask).length;
  const [activeTab, setActiveTab] = useState('open');
  const [owner, setOwner] = useState(
    route.params?.owner ?? (canPlan && isOnline ? 'team' : 'mine'),
  );
  const isTeam = canViewTeam && owner === 'team';
  const OwnerTaskList = isTeam ? TeamTaskList : OwnTaskList;

  return (
    <Screen
      title={title}
      action={
        canPlan && {
          icon: 'map-marker-multiple-outline',
          label: t('tasks.sites'),
          onPress: () => navigation.navigate(ROUTES.places),
        }
      }
    >
      <OfflineBanner message={t('tasks.offline')} />
      <Tabs
        tabs={Object.keys(TAB_QUERIES).map(key => ({
          key,
          label: t(`tasks.tabs.${key}`),
          count: key === 'open' && !isTeam ? openCount : 0,
        }))}
        activeKey={activeTab}
        onChange={setActiveTab}
        renderTab={tab => (
          <>
            {canViewTeam && <OwnerChips value={owner} onChange={setOwner} />}
            <OwnerTaskList tab={tab} />
          </>
        )}
      />
      {canPlan && (
        <FloatingButton
          label={t('tasks.new')}
          onPress={() => navigation.navigate(ROUTES.taskEditor, {})}
        />
      )}
    </Screen>
  );
};

export default TasksScreen;
