import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import { summarizeToday } from '../../../domain/tasks/schedule';
import useNow from '../../../hooks/useNow';
import { formatTime } from '../../../i18n/format';
import { formatParts } from '../../../i18n/formatTasks';
import { ROUTES } from '../../../navigation/routes';
import { selectOwnTasks } from '../../../store/selectors/tasks';
import NextTaskRow from './NextTaskRow';
import TaskProgressRing from './TaskProgressRing';

const getTitle = (t, { totalCount, remainingCount }) => {
  if (remainingCount > 0) {
    return t('tasks.today.remaining', { count: remainingCount });
  }
  return totalCount > 0 ? t('tasks.today.allDone') : t('tasks.today.none');
};

const getSubtitle = (t, { remainingCount, overdueCount, lastEnd }) =>
  formatParts([
    remainingCount > 0 &&
      t('tasks.today.lastEnd', { time: formatTime(lastEnd) }),
    overdueCount > 0 && t('tasks.today.overdueCount', { count: overdueCount }),
  ]) || t('tasks.today.upToDate');

/** Today's progress and the next task. A user with neither sees no card. */
const TodayCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const summary = summarizeToday(useSelector(selectOwnTasks), now);
  const { totalCount, remainingCount, nextTask } = summary;

  if (totalCount === 0 && !nextTask) {
    return null;
  }
  return (
    <DividedCard>
      <ListRow
        icon="calendar-check-outline"
        leading={
          totalCount > 0 ? (
            <TaskProgressRing
              doneCount={totalCount - remainingCount}
              totalCount={totalCount}
            />
          ) : null
        }
        title={getTitle(t, summary)}
        subtitle={getSubtitle(t, summary)}
        onPress={() => navigation.navigate(ROUTES.tasks, { owner: 'mine' })}
      />
      {nextTask && <NextTaskRow task={nextTask} now={now} />}
    </DividedCard>
  );
};

export default TodayCard;
