import moment from 'moment';
import { DATE_FORMAT } from '../../domain/forms/fieldRules/temporal';
import { formatDate } from '../../i18n/format';
import defineTemporalField from '../common/defineTemporalField';

export default defineTemporalField({
  icon: 'calendar-blank-outline',
  mode: 'date',
  storedFormat: DATE_FORMAT,
  parseStoredValue: value => moment(value, DATE_FORMAT),
  formatValue: value => formatDate(moment.utc(value, DATE_FORMAT)),
});
