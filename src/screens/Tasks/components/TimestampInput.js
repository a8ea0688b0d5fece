import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimeInput from '../../../components/inputs/DateTimeInput';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Row } from '../../../components/Layout';
import { formatRelativeDay, formatTime } from '../../../i18n/format';

const styles = StyleSheet.create({
  date: { flexGrow: 100 },
  time: { flexGrow: 1, minWidth: 108 },
});

const combineDateAndTime = (date, time) =>
  moment(date)
    .set({ hour: time.getHours(), minute: time.getMinutes() })
    .startOf('minute')
    .toISOString();

/** The date and time of a task's `start` or `end`, as one ISO string. */
const TimestampInput = ({ name, value, error, onChange }) => {
  const { t } = useTranslation();
  const timestamp = new Date(value);

  return (
    <LabelledInput label={t(`tasks.editor.${name}.label`)} error={error}>
      <Row wrap gap="sm">
        <DateTimeInput
          mode="date"
          label={t(`tasks.editor.${name}.date`)}
          value={timestamp}
          text={formatRelativeDay(value)}
          hasError={Boolean(error)}
          onChange={date => onChange(combineDateAndTime(date, timestamp))}
          style={styles.date}
        />
        <DateTimeInput
          mode="time"
          label={t(`tasks.editor.${name}.time`)}
          value={timestamp}
          text={formatTime(value)}
          hasError={Boolean(error)}
          onChange={time => onChange(combineDateAndTime(timestamp, time))}
          style={styles.time}
        />
      </Row>
    </LabelledInput>
  );
};

export default TimestampInput;
