import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast, showToast } from '../../../components/Toast';
import { shiftPeriod } from '../../../domain/tasks/schedule';
import useHasRight from '../../../hooks/useHasRight';
import { formatTimestamp } from '../../../i18n/format';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useUpdateTaskMutation } from '../../../store/endpoints/tasks';
import { refreshNow } from '../../../sync/synchronize';

/** Returns `moveTask(task, { dayOffset, minuteOffset })`, or null if the user cannot plan now. */
const useTaskRescheduling = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canPlan = useHasRight('planTasks');
  const isOnline = useSelector(selectIsOnline);
  const [updateTask] = useUpdateTaskMutation();

  const savePeriod = async (task, { start, end }) => {
    const { data: savedTask, error } = await updateTask({
      task,
      changes: { start, end },
    });
    if (error) {
      showErrorToast(error.code);
      return null;
    }
    dispatch(refreshNow());
    return savedTask;
  };

  const moveTask = async (task, offset) => {
    const movedTask = await savePeriod(task, shiftPeriod(task, offset));
    if (movedTask) {
      showToast(
        t('calendar.moved', { time: formatTimestamp(movedTask.start) }),
        {
          action: {
            label: t('common.undo'),
            onPress: () => savePeriod(movedTask, task),
          },
        },
      );
    }
  };

  return canPlan && isOnline ? moveTask : null;
};

export default useTaskRescheduling;
