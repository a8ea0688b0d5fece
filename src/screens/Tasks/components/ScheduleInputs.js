import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { movePeriod } from '../../../domain/tasks/schedule';
import { formatRecurrence } from '../../../i18n/formatTasks';
import OverlapNotice from './OverlapNotice';
import RecurrenceInputs from './RecurrenceInputs';
import TimestampInput from './TimestampInput';

/** `task` is the edited task. Only a new task can set a recurrence. */
const ScheduleInputs = ({ form, task }) => {
  const { values, errors, changeValues } = form;

  return (
    <Card gap="lg" padding="lg">
      <TimestampInput
        name="start"
        value={values.start}
        error={errors.start?.message}
        onChange={start => changeValues(movePeriod(values, start))}
      />
      <TimestampInput
        name="end"
        value={values.end}
        error={errors.end?.message}
        onChange={end => changeValues({ end })}
      />
      <OverlapNotice values={values} excludedTaskId={task?.id} />
      {!task && <RecurrenceInputs form={form} />}
      {task?.recurrence && (
        <Notice icon="repeat" message={formatRecurrence(task.recurrence)} />
      )}
    </Card>
  );
};

export default ScheduleInputs;
