import moment from 'moment';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/inputs/ChoiceChips';
import { formatMinutes } from '../../../i18n/formatTasks';

const DURATIONS_MINUTES = [30, 60, 120];

/** Sets the end of `period` from a common duration. */
const DurationChips = ({ period: { start, end }, onChangeEnd }) => {
  const { t } = useTranslation();

  return (
    <ChoiceChips
      label={t('tasks.editor.duration')}
      options={DURATIONS_MINUTES.map(id => ({ id, label: formatMinutes(id) }))}
      value={moment(end).diff(start, 'minutes')}
      onChange={minuteCount =>
        onChangeEnd(moment(start).add(minuteCount, 'minutes').toISOString())
      }
    />
  );
};

export default DurationChips;
