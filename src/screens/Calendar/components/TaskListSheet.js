import { useTranslation } from 'react-i18next';
import Sheet, { SheetList } from '../../../components/sheets/Sheet';
import TaskCard from '../../../components/tasks/TaskCard';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { makeStyles } from '../../../theme';

/** Open it with the tasks of an overflow block. */
const TaskListSheet = ({ sheet, onOpenTask }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tasks = sheet.payload ?? [];
  const [openTask] = useAsyncAction(async task => {
    await sheet.close();
    onOpenTask(task);
  });

  return (
    <Sheet
      sheet={sheet}
      title={t('calendar.moreTasks', { count: tasks.length })}
      isScrollable={false}
    >
      <SheetList
        data={tasks}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <TaskCard
            task={item}
            now={Date.now()}
            showsDay
            showsAssignees
            onPress={openTask}
          />
        )}
      />
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));

export default TaskListSheet;
