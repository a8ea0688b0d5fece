import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Sheet, { SheetList } from '../../../components/sheets/Sheet';
import TaskCard from '../../../components/tasks/TaskCard';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { makeStyles } from '../../../theme';

/** Open it with `{ title, tasks }`, and optionally `showsDay` and `onAddTask`. */
const TaskListSheet = ({ sheet, onOpenTask }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, tasks = [], showsDay, onAddTask } = sheet.payload ?? {};
  const [closeAndRun] = useAsyncAction(async action => {
    await sheet.close();
    action();
  });

  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={
        onAddTask && (
          <Button
            icon="plus"
            label={t('tasks.new')}
            onPress={() => closeAndRun(onAddTask)}
          />
        )
      }
      isScrollable={false}
    >
      <SheetList
        data={tasks}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <TaskCard
            task={item}
            now={Date.now()}
            showsDay={showsDay}
            showsAssignees
            onPress={() => closeAndRun(() => onOpenTask(item))}
          />
        )}
      />
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));

export default TaskListSheet;
