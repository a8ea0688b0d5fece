import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  buildDuplicateValues,
  buildNewValues,
  buildTaskValues,
  validateTaskValues,
} from '../../../domain/tasks/taskForm';
import { getErrorMessage } from '../../../i18n/errorMessages';

const buildInitialValues = ({ task, sourceTask, ...defaults }) => {
  if (task) {
    return buildTaskValues(task);
  }
  return sourceTask
    ? buildDuplicateValues(sourceTask, Date.now())
    : buildNewValues(defaults, Date.now());
};

export const buildInputError = code => ({
  type: code,
  message: getErrorMessage(code),
});

const resolveValues = values => ({
  values,
  errors: Object.fromEntries(
    Object.entries(validateTaskValues(values)).map(([name, code]) => [
      name,
      buildInputError(code),
    ]),
  ),
});

/** The planner's form state, for TaskEditorScreen's route params. */
const useTaskForm = params => {
  const [initialValues] = useState(() => buildInitialValues(params));
  const { formState, handleSubmit, setError, setValue, trigger, watch } =
    useForm({
      defaultValues: initialValues,
      resolver: resolveValues,
    });
  const { errors, isSubmitted } = formState;
  const values = watch();
  const changedAtRef = useRef(null);

  const changeValues = changes => {
    changedAtRef.current = new Date().toISOString();
    Object.entries(changes).forEach(([name, value]) => setValue(name, value));
    if (isSubmitted) {
      trigger();
    }
  };

  return {
    initialValues,
    values,
    errors,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    getChangedAt: () => changedAtRef.current,
    changeValues,
    handleSubmit,
    setError,
  };
};

export default useTaskForm;
