import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Column } from '../../../components/Layout';
import PeriodNavigator from '../../../components/PeriodNavigator';
import List from '../../../components/screen/List';
import useSheet from '../../../components/sheets/useSheet';
import Skeleton from '../../../components/states/Skeleton';
import { listDays } from '../../../domain/days';
import { listAssignments } from '../../../domain/tasks/workload';
import useNow from '../../../hooks/useNow';
import { formatPair, formatRelativeDay } from '../../../i18n/format';
import { formatWeek } from '../../../i18n/formatDays';
import { selectDirectory } from '../../../store/selectors/directory';
import { makeStyles } from '../../../theme';
import TaskListSheet from './TaskListSheet';
import WeekHeader from './WeekHeader';
import WorkloadRow from './WorkloadRow';

/** The week as a row per person. An empty `assigneeIds` lists everyone. */
const TeamView = ({
  selectedDay,
  tasksByDay,
  assigneeIds,
  isLoading,
  isComplete,
  onSelectDay,
  onOpenDay,
  onOpenTask,
  onSelectSlot,
}) => {
  const styles = useStyles();
  const taskSheet = useSheet();
  const now = useNow();
  const days = listDays(selectedDay, 'week');
  const users = useSelector(selectDirectory).filter(
    ({ id }) => assigneeIds.length === 0 || assigneeIds.includes(id),
  );

  const openCell = ({ user, day, tasks }) => {
    const addTask = () => onSelectSlot({ day, assigneeIds: [user.id] });
    if (tasks.length === 0) {
      addTask();
      return;
    }
    taskSheet.open({
      title: formatPair(user.displayName, formatRelativeDay(day)),
      tasks,
      onAddTask: onSelectSlot && user.active && addTask,
    });
  };

  return (
    <Column fill style={styles.view}>
      <View style={styles.header}>
        <PeriodNavigator
          label={formatWeek(days)}
          unit="week"
          selectedDay={selectedDay}
          onSelectDay={onSelectDay}
        />
        <WeekHeader days={days} onOpenDay={onOpenDay} style={styles.days} />
      </View>
      <List
        // Without the server's tasks, everyone else would appear to be free.
        items={isComplete ? listAssignments(users, tasksByDay) : []}
        keyExtractor={({ user }) => user.id}
        renderItem={({ user, tasks }) => (
          <WorkloadRow
            user={user}
            tasks={tasks}
            days={days}
            now={now}
            canAddTask={Boolean(onSelectSlot) && user.active}
            onOpenCell={openCell}
          />
        )}
        empty={isLoading ? <Skeleton rowCount={3} /> : null}
        hasFloatingButton
      />
      <TaskListSheet sheet={taskSheet} onOpenTask={onOpenTask} />
    </Column>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  view: { backgroundColor: colors.surface },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  days: { paddingHorizontal: spacing.lg },
}));

export default TeamView;
