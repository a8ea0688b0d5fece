import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import List from '../../../components/screen/List';
import SectionHeading from '../../../components/SectionHeading';
import EmptyState from '../../../components/states/EmptyState';
import TaskCard from '../../../components/tasks/TaskCard';
import { getListItemType } from '../../../domain/lists';
import useHasRight from '../../../hooks/useHasRight';
import useNow from '../../../hooks/useNow';
import { ROUTES } from '../../../navigation/routes';
import { buildListItems } from '../taskListItems';

const EMPTY_ICONS = {
  open: 'calendar-check-outline',
  done: 'check-circle-outline',
  cancelled: 'calendar-remove-outline',
};

/** Other props go to `ListComponent`, which is List or PagedList. */
const TaskList = ({
  tab,
  tasks,
  showsAssignees,
  ListComponent = List,
  ...props
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPlan = useHasRight('planTasks');
  const now = useNow();

  const renderItem = ({ heading, task, showsDay }) =>
    task ? (
      <TaskCard
        task={task}
        now={now}
        showsDay={showsDay}
        showsAssignees={showsAssignees}
        onPress={() =>
          navigation.navigate(ROUTES.taskDetail, { taskId: task.id })
        }
      />
    ) : (
      <SectionHeading title={heading} />
    );

  return (
    <ListComponent
      items={buildListItems(tab, tasks, now)}
      renderItem={renderItem}
      getItemType={getListItemType}
      hasFloatingButton={canPlan}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[tab]}
          title={t(`tasks.empty.${tab}`)}
          message={t(
            `tasks.emptyHint.${canPlan && tab === 'open' ? 'planner' : tab}`,
          )}
        />
      }
      {...props}
    />
  );
};

export default TaskList;
