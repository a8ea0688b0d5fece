import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components/Toast';
import { isOpenTask } from '../../../domain/tasks/status';
import { ROUTES } from '../../../navigation/routes';
import {
  useChangeTaskStatusMutation,
  useDeleteTaskMutation,
} from '../../../store/endpoints/tasks';
import { refreshNow } from '../../../sync/synchronize';

/** Duplicate, cancel and delete, as the actions of an ActionListSheet. */
const usePlannerActions = (task, { confirmSheet, askForScope }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [changeTaskStatus] = useChangeTaskStatusMutation();
  const [deleteTask] = useDeleteTaskMutation();

  const buildDestructiveAction = ({ icon, textKey, sendRequest }) => {
    const applyToScope = async scope => {
      await sendRequest({ id: task.id, scope });
      showToast(t(`${textKey}.success`));
      dispatch(refreshNow());
    };
    const askForConfirmation = () =>
      task.recurrence
        ? askForScope({
            title: t(`${textKey}.seriesTitle`),
            isDestructive: true,
            onSelect: applyToScope,
          })
        : confirmSheet.open({
            title: t(`${textKey}.title`),
            message: t(`${textKey}.message`),
            confirmLabel: t(`${textKey}.confirm`),
            cancelLabel: t(`${textKey}.keep`),
            onConfirm: () => applyToScope('single'),
          });
    return {
      icon,
      label: t(`${textKey}.confirm`),
      isDestructive: true,
      onPress: askForConfirmation,
    };
  };

  return [
    {
      icon: 'content-copy',
      label: t('common.duplicate'),
      onPress: () =>
        navigation.replace(ROUTES.taskEditor, { sourceTask: task }),
    },
    isOpenTask(task) &&
      buildDestructiveAction({
        icon: 'cancel',
        textKey: 'tasks.cancellation',
        sendRequest: target =>
          changeTaskStatus({ ...target, action: 'cancel' }).unwrap(),
      }),
    buildDestructiveAction({
      icon: 'trash-can-outline',
      textKey: 'tasks.deletion',
      sendRequest: async target => {
        await deleteTask(target).unwrap();
        navigation.goBack();
      },
    }),
  ].filter(Boolean);
};

export default usePlannerActions;
