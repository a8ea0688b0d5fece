import moment from 'moment';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import Chip from '../../../components/inputs/Chip';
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
import { useTheme } from '../../../theme';

const styles = StyleSheet.create({
  rangeEnd: { flexGrow: 1, flexBasis: 150 },
});

const RangeInput = () => {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const today = useOrganisationToday();
  const { value: range, onChange } = useController({ name: 'range' }).field;

  return (
    <LabelledInput label={t('reports.request.dates')}>
      <Row
        wrap
        role="radiogroup"
        aria-label={t('reports.request.dates')}
        style={{ columnGap: spacing.sm }}
      >
        {REPORT_PERIODS.map(period => {
          const periodRange = getPeriodRange(period, today);
          const isSelected = shallowEqual(range, periodRange);
          return (
            <Chip
              key={period}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              label={t(`reports.periods.${period}`)}
              onPress={() => onChange(periodRange)}
            />
          );
        })}
      </Row>
      <Row wrap gap="sm" align="flex-start">
        {['from', 'to'].map(endName => (
          <LabelledInput
            key={endName}
            label={t(`reports.request.${endName}`)}
            style={styles.rangeEnd}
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
