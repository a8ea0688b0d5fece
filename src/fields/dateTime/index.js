import moment from 'moment';
import { DATE_TIME_FORMAT } from '../../domain/forms/fieldRules/temporal';
import i18next from '../../i18n';
import { formatDate, formatPair, formatTime } from '../../i18n/format';
import defineTemporalField from '../common/defineTemporalField';

/** Shows the time as it was entered, with its offset if the reader's differs. */
const formatValue = value => {
  const entered = moment.parseZone(value);
  const text = formatPair(formatDate(entered), formatTime(entered));
  return entered.utcOffset() === moment(value).utcOffset()
    ? text
    : i18next.t('fields.withOffset', { text, offset: entered.format('Z') });
};

export default defineTemporalField({
  icon: 'calendar-clock-outline',
  mode: 'datetime',
  storedFormat: DATE_TIME_FORMAT,
  parseStoredValue: value => moment(value),
  formatValue,
});
