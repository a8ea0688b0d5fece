import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/inputs/Chip';
import DateTimeInput from '../../../components/inputs/DateTimeInput';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import { Row } from '../../../components/Layout';
import { getDay } from '../../../domain/days';
import { toggleItem } from '../../../domain/lists';
import {
  buildFrequencyValues,
  FREQUENCIES,
} from '../../../domain/tasks/taskForm';
import { formatDate } from '../../../i18n/format';
import { formatIsoWeekday } from '../../../i18n/formatDays';
import { makeStyles } from '../../../theme';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const RecurrenceInputs = ({ form }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { values, errors, changeValues } = form;
  const { frequency, weekdays, until } = values;

  return (
    <>
      <LabelledInput label={t('tasks.editor.repeat')}>
        <Select
          label={t('tasks.editor.repeat')}
          icon="repeat"
          options={FREQUENCIES.map(id => ({
            id,
            label: t(`tasks.editor.frequencies.${id}`),
          }))}
          value={frequency}
          onChange={id => changeValues(buildFrequencyValues(values, id))}
        />
      </LabelledInput>
      {frequency === 'weekly' && (
        <LabelledInput
          label={t('tasks.editor.weekdays')}
          error={errors.weekdays?.message}
        >
          <Row wrap style={styles.weekdays}>
            {ISO_WEEKDAYS.map(weekday => (
              <Chip
                key={weekday}
                role="checkbox"
                aria-checked={weekdays.includes(weekday)}
                label={formatIsoWeekday(weekday)}
                isSelected={weekdays.includes(weekday)}
                onPress={() =>
                  changeValues({ weekdays: toggleItem(weekdays, weekday) })
                }
              />
            ))}
          </Row>
        </LabelledInput>
      )}
      {frequency !== 'never' && (
        <LabelledInput
          label={t('tasks.editor.until')}
          error={errors.until?.message}
        >
          <DateTimeInput
            mode="date"
            label={t('tasks.editor.until')}
            value={moment(until).toDate()}
            text={formatDate(until)}
            hasError={Boolean(errors.until)}
            onChange={date => changeValues({ until: getDay(date) })}
          />
        </LabelledInput>
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  weekdays: { columnGap: spacing.sm },
}));

export default RecurrenceInputs;
