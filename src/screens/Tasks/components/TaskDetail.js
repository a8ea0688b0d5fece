import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import BottomBar from '../../../components/screen/BottomBar';
import OfflineBanner from '../../../components/screen/OfflineBanner';
import Screen from '../../../components/screen/Screen';
import ScrollContent from '../../../components/screen/ScrollContent';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { isOpenTask } from '../../../domain/tasks/status';
import useHasRight from '../../../hooks/useHasRight';
import useTaskAction from '../../../hooks/useTaskAction';
import { ROUTES } from '../../../navigation/routes';
import usePlannerActions from '../hooks/usePlannerActions';
import useSeriesScope from '../hooks/useSeriesScope';
import AssigneeList from './AssigneeList';
import RejectionNotice from './RejectionNotice';
import TaskPlaceCard from './TaskPlaceCard';
import TaskSummary from './TaskSummary';

const TaskDetail = ({ task, statusChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPlan = useHasRight('planTasks');
  const action = useTaskAction(task);
  const actionSheet = useSheet();
  const confirmSheet = useSheet();
  const { askForScope, scopeSheetProps } = useSeriesScope();
  const plannerActions = usePlannerActions(task, { confirmSheet, askForScope });
  const canEdit = canPlan && isOpenTask(task);

  return (
    <Screen
      title={t('tasks.title')}
      action={
        canPlan && {
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: actionSheet.open,
        }
      }
    >
      <OfflineBanner message={t('tasks.offline')} />
      <ScrollContent>
        <RejectionNotice record={task.rejectedRecord ?? statusChange} />
        <TaskSummary task={task} />
        {task.placeId && <TaskPlaceCard task={task} />}
        <AssigneeList task={task} />
      </ScrollContent>
      {(canEdit || action) && (
        <BottomBar>
          {canEdit && (
            <Button
              variant={action ? 'outline' : 'primary'}
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate(ROUTES.taskEditor, { task })}
            />
          )}
          {action && (
            <Button
              icon={action.icon}
              label={action.label}
              onPress={action.onPress}
            />
          )}
        </BottomBar>
      )}
      <ActionListSheet
        sheet={actionSheet}
        title={task.title}
        actions={plannerActions}
      />
      <ActionListSheet {...scopeSheetProps} />
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default TaskDetail;
