import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import showFirstError from '../../../components/inputs/showFirstError';
import useSheet from '../../../components/sheets/useSheet';
import { showErrorToast, showToast } from '../../../components/Toast';
import {
  buildCreationBody,
  getTaskChanges,
} from '../../../domain/tasks/taskForm';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatTimestamp } from '../../../i18n/format';
import {
  useCreateTaskMutation,
  useUpdateTaskMutation,
} from '../../../store/endpoints/tasks';
import { refreshNow } from '../../../sync/synchronize';
import useSeriesScope from './useSeriesScope';
import { buildInputError } from './useTaskForm';

/** Validates and saves `form`, as an edit of `task` or, without one, as a new task. */
const useTaskSaving = ({ form, task, onSaved }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [newTaskId] = useState(() => generateUuid());
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const { askForScope, scopeSheetProps } = useSeriesScope();
  const conflictSheet = useSheet();

  const sendRequest = (scope, updatedAt) =>
    task
      ? updateTask({
          task,
          scope,
          updatedAt,
          changes: getTaskChanges(form.initialValues, form.values),
        })
      : createTask({ id: newTaskId, ...buildCreationBody(form.values) });

  const showFailure = ({ code, fieldErrors = {} }, scope) => {
    if (code === 'task_edit_superseded') {
      conflictSheet.open({
        title: t('tasks.editor.supersededTitle'),
        message: getErrorMessage(code),
        variant: 'primary',
        confirmLabel: t('tasks.editor.saveAnyway'),
        onConfirm: () => saveTask(scope, new Date().toISOString()),
      });
      return;
    }
    for (const path of Object.keys(fieldErrors)) {
      form.setError(path.split('.').at(-1), buildInputError(code));
    }
    showErrorToast(code);
  };

  const [saveTask, isSaving] = useAsyncAction(
    async (scope, updatedAt = form.getChangedAt()) => {
      const { data: savedTask, error } = await sendRequest(scope, updatedAt);
      if (error) {
        showFailure(error, scope);
        return;
      }
      dispatch(refreshNow());
      showToast(
        task
          ? t('tasks.editor.saved')
          : t('tasks.editor.created', {
              time: formatTimestamp(savedTask.start),
            }),
      );
      onSaved();
    },
  );

  const saveValidValues = () => {
    if (task && !form.hasChanges) {
      onSaved();
    } else if (task?.recurrence) {
      askForScope({ title: t('tasks.editor.seriesTitle'), onSelect: saveTask });
    } else {
      saveTask('single');
    }
  };

  return {
    submitForm: form.handleSubmit(saveValidValues, showFirstError),
    isSaving,
    conflictSheet,
    scopeSheetProps,
  };
};

export default useTaskSaving;
