import { Column } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import { movePeriod } from '../../../domain/tasks/schedule';
import { formatRecurrence } from '../../../i18n/formatTasks';
import DurationChips from './DurationChips';
import OverlapNotice from './OverlapNotice';
import RecurrenceInputs from './RecurrenceInputs';
import TimestampInput from './TimestampInput';

/** `task` is the edited task. Only a new task can set a recurrence. */
const ScheduleInputs = ({ form, task }) => {
  const { values, errors, changeValues } = form;

  return (
    <>
      <TimestampInput
        name="start"
        value={values.start}
        error={errors.start?.message}
        onChange={start => changeValues(movePeriod(values, start))}
      />
      <Column gap="xs">
        <TimestampInput
          name="end"
          value={values.end}
          error={errors.end?.message}
          onChange={end => changeValues({ end })}
        />
        <DurationChips
          period={values}
          onChangeEnd={end => changeValues({ end })}
        />
      </Column>
      <OverlapNotice values={values} excludedTaskId={task?.id} />
      {!task && <RecurrenceInputs form={form} />}
      {task?.recurrence && (
        <Notice icon="repeat" message={formatRecurrence(task.recurrence)} />
      )}
    </>
  );
};

export default ScheduleInputs;
