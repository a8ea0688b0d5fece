import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import ChoiceChips from '../../../../components/inputs/ChoiceChips';
import DateTimeInput from '../../../../components/inputs/DateTimeInput';
import LabelledInput from '../../../../components/inputs/LabelledInput';
import Sheet from '../../../../components/sheets/Sheet';
import useSheet from '../../../../components/sheets/useSheet';
import {
  clampDay,
  listRangePresets,
} from '../../../../domain/dataViews/dayRanges';
import { getDay } from '../../../../domain/days';
import useOrganisationToday from '../../../../hooks/useOrganisationToday';
import { formatDate } from '../../../../i18n/format';
import { formatDayRange } from '../../../../i18n/formatDays';
import FilterChip from './FilterChip';

const formatCustomRange = ({ from, to }, t) => {
  if (!to) {
    return t('records.dates.since', { date: formatDate(from) });
  }
  if (!from) {
    return t('records.dates.until', { date: formatDate(to) });
  }
  return formatDayRange({ from, to });
};

const DayInput = ({ label, day, onChange }) => (
  <LabelledInput label={label}>
    <DateTimeInput
      mode="date"
      label={label}
      value={day ? moment(day).toDate() : null}
      text={day && formatDate(day)}
      onChange={date => onChange(getDay(date))}
      onClear={() => onChange(undefined)}
    />
  </LabelledInput>
);

/** Moving one end of the range past the other moves both. */
const DateFilter = ({ from, to, onChange }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const presets = listRangePresets(useOrganisationToday());
  const activeId = presets.find(
    preset => preset.from === from && preset.to === to,
  )?.id;
  const name = t('records.filters.dates');

  const selectPreset = presetId => {
    const preset = presets.find(({ id }) => id === presetId);
    onChange({ from: preset.from, to: preset.to });
    sheet.close();
  };

  return (
    <>
      <FilterChip
        name={name}
        label={
          activeId
            ? t(`records.dates.${activeId}`)
            : formatCustomRange({ from, to }, t)
        }
        isSelected={Boolean(from || to)}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={name}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <ChoiceChips
          label={name}
          options={presets.map(({ id }) => ({
            id,
            label: t(`records.dates.${id}`),
          }))}
          value={activeId}
          onChange={selectPreset}
        />
        <DayInput
          label={t('records.dates.from')}
          day={from}
          onChange={day =>
            onChange({ from: day, to: to && clampDay(to, { from: day }) })
          }
        />
        <DayInput
          label={t('records.dates.to')}
          day={to}
          onChange={day =>
            onChange({ from: from && clampDay(from, { to: day }), to: day })
          }
        />
      </Sheet>
    </>
  );
};

export default DateFilter;
