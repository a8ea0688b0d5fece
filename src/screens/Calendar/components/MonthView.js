import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { Column } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import MonthCalendar from '../../../components/MonthCalendar';
import List from '../../../components/screen/List';
import SectionHeading from '../../../components/SectionHeading';
import Skeleton from '../../../components/states/Skeleton';
import TaskCard from '../../../components/tasks/TaskCard';
import useNow from '../../../hooks/useNow';
import { formatLongDay } from '../../../i18n/format';

/** The month's grid over the selected day's agenda. */
const MonthView = ({
  selectedDay,
  tasksByDay,
  isLoading,
  isComplete,
  showsAssignees,
  onSelectDay,
  onOpenTask,
}) => {
  const { t } = useTranslation();
  const now = useNow();
  const agendaTasks = tasksByDay[selectedDay];
  const countsByDay = Object.fromEntries(
    Object.entries(tasksByDay).map(([day, tasks]) => [day, tasks.length]),
  );

  return (
    <List
      items={agendaTasks}
      renderItem={task => (
        <TaskCard
          task={task}
          now={now}
          showsAssignees={showsAssignees}
          onPress={onOpenTask}
        />
      )}
      hasFloatingButton
      header={
        <Column gap="md">
          <MonthCalendar
            selectedDay={selectedDay}
            countsByDay={countsByDay}
            formatCount={count => t('calendar.taskCount', { count })}
            onSelectDay={onSelectDay}
          />
          <SectionHeading title={formatLongDay(selectedDay)} />
          {isComplete && agendaTasks.length === 0 && (
            <Card>
              <ListRow
                icon="calendar-blank-outline"
                tone="textMuted"
                title={t('calendar.nothingPlanned')}
                subtitle={t('calendar.nothingPlannedHint')}
              />
            </Card>
          )}
        </Column>
      }
      empty={isLoading ? <Skeleton rowCount={2} /> : null}
    />
  );
};

export default MonthView;
