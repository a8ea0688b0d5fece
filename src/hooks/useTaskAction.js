import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../components/Toast';
import AppError from '../domain/AppError';
import { hasRight } from '../domain/rights';
import { isOpenTask } from '../domain/tasks/status';
import { ROUTES } from '../navigation/routes';
import { selectFillableVersions } from '../store/selectors/templates';
import { selectUser } from '../store/sessionSlice';
import { queueTaskStatusChange } from '../sync/tasks/statusChanges';
import useAsyncAction from './useAsyncAction';

const getActionName = (task, user) => {
  if (!isOpenTask(task)) {
    // completedBy is absent while only this phone knows of the completion.
    const isAuthor = (task.completedBy ?? user.id) === user.id;
    return task.submissionId && (isAuthor || hasRight(user, 'viewAll'))
      ? 'openRecord'
      : null;
  }
  if (task.rejectedRecord) {
    return 'correct';
  }
  if (task.draftId) {
    return 'continue';
  }

  const isAssignee = task.assigneeIds.includes(user.id);
  if (!task.templateId) {
    return isAssignee || hasRight(user, 'planTasks') ? 'complete' : null;
  }
  if (!isAssignee) {
    return null;
  }
  return task.status === 'planned' ? 'start' : 'continue';
};

/** The user's next step on `task` as `{ name, icon, label, onPress }`, or null if there is none. */
const useTaskAction = task => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const name = getActionName(task, useSelector(selectUser));
  const version = useSelector(selectFillableVersions).find(
    ({ templateId }) => templateId === task.templateId,
  );

  const openForm = async () => {
    if (task.draftId) {
      navigation.navigate(ROUTES.formFill, { draftId: task.draftId });
      return;
    }
    if (!version) {
      throw new AppError(
        'task_template_unavailable',
        `templateId=${task.templateId} is not fillable`,
      );
    }

    if (task.status === 'planned') {
      await dispatch(queueTaskStatusChange(task, 'start'));
    }
    // The draft gets no location answer: that would record a visit without a fix.
    navigation.navigate(ROUTES.formFill, {
      newDraft: {
        templateId: version.templateId,
        templateVersion: version.version,
        taskId: task.id,
      },
    });
  };

  const completeTask = async () => {
    await dispatch(queueTaskStatusChange(task, 'complete'));
    showToast(t('tasks.markedDone'));
  };

  const openSubmission = () =>
    navigation.navigate(ROUTES.submissionDetail, {
      submissionId: task.submissionId ?? task.rejectedRecord.id,
    });

  const action = {
    complete: { icon: 'check', performAction: completeTask },
    continue: { icon: 'pencil-outline', performAction: openForm },
    correct: { icon: 'pencil-outline', performAction: openSubmission },
    openRecord: {
      icon: 'clipboard-text-outline',
      performAction: openSubmission,
    },
    start: { icon: 'play', performAction: openForm },
  }[name];
  const [runAction] = useAsyncAction(action?.performAction);

  return (
    name && {
      name,
      icon: action.icon,
      label: t(`tasks.actions.${name}`),
      onPress: runAction,
    }
  );
};

export default useTaskAction;
