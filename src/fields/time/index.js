import moment from 'moment';
import { TIME_FORMAT } from '../../domain/forms/fieldRules/temporal';
import { formatTime } from '../../i18n/format';
import defineTemporalField from '../common/defineTemporalField';

export default defineTemporalField({
  icon: 'clock-outline',
  mode: 'time',
  storedFormat: TIME_FORMAT,
  parseStoredValue: value => moment(value, TIME_FORMAT),
  // Parsed as UTC, because a local time may not exist on the day that the clocks change.
  formatValue: value => formatTime(moment.utc(value, TIME_FORMAT)),
});
