import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import DateTimeInput from '../../../components/inputs/DateTimeInput';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Row } from '../../../components/Layout';
import { formatRelativeDay, formatTime } from '../../../i18n/format';

const MIN_INPUT_WIDTH = 136;

const styles = StyleSheet.create({ date: { flexGrow: 100 } });

const combineDateAndTime = (date, time) =>
  moment(date)
    .set({ hour: time.getHours(), minute: time.getMinutes() })
    .startOf('minute')
    .toISOString();

/** The date and time of a task's `start` or `end`, as one ISO string. */
const TimestampInput = ({ name, value, error, onChange }) => {
  const { t } = useTranslation();
  const timestamp = new Date(value);
  const { fontScale } = useWindowDimensions();
  // Without a flexBasis, Yoga gives a box with a growing child the whole row.
  const inputStyle = { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * fontScale };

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
          style={[inputStyle, styles.date]}
        />
        <DateTimeInput
          mode="time"
          label={t(`tasks.editor.${name}.time`)}
          value={timestamp}
          text={formatTime(value)}
          hasError={Boolean(error)}
          onChange={time => onChange(combineDateAndTime(timestamp, time))}
          style={inputStyle}
        />
      </Row>
    </LabelledInput>
  );
};

export default TimestampInput;
