import moment from 'moment';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import ChoiceChips from '../../../components/inputs/ChoiceChips';
import DateTimeInput from '../../../components/inputs/DateTimeInput';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Row } from '../../../components/Layout';
import { getDay } from '../../../domain/days';
import {
  getPeriodRange,
  REPORT_PERIODS,
  setRangeEnd,
} from '../../../domain/reports';
import useOrganisationToday from '../../../hooks/useOrganisationToday';
import { formatDate } from '../../../i18n/format';

const MIN_INPUT_WIDTH = 150;

const RangeInput = () => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const today = useOrganisationToday();
  const { value: range, onChange } = useController({ name: 'range' }).field;
  const selectedPeriod = REPORT_PERIODS.find(period =>
    shallowEqual(range, getPeriodRange(period, today)),
  );
  const inputStyle = {
    flexGrow: 1,
    flexBasis: MIN_INPUT_WIDTH * fontScale,
    maxWidth: '100%',
  };

  return (
    <LabelledInput label={t('reports.request.dates')}>
      <ChoiceChips
        label={t('reports.request.dates')}
        options={REPORT_PERIODS.map(id => ({
          id,
          label: t(`reports.periods.${id}`),
        }))}
        value={selectedPeriod}
        onChange={period => onChange(getPeriodRange(period, today))}
      />
      <Row wrap gap="sm" align="flex-start">
        {['from', 'to'].map(endName => (
          <LabelledInput
            key={endName}
            label={t(`reports.request.${endName}`)}
            style={inputStyle}
          >
            <DateTimeInput
              mode="date"
              label={t(`reports.request.${endName}`)}
              text={formatDate(range[endName])}
              value={moment(range[endName]).toDate()}
              onChange={date =>
                onChange(setRangeEnd(range, endName, getDay(date)))
              }
            />
          </LabelledInput>
        ))}
      </Row>
    </LabelledInput>
  );
};

export default RangeInput;
