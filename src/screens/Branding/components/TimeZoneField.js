import moment from 'moment';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import { formatPair } from '../../../i18n/format';

const TimeZoneField = ({ timeZones }) => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'timeZone' });

  const options = useMemo(
    () =>
      timeZones.map(({ id, city, country, offsetMinutes }) => ({
        id,
        label: country ? formatPair(city, country) : city,
        hint: t('branding.timeZoneOffset', {
          offset: moment().utcOffset(offsetMinutes).format('Z'),
        }),
      })),
    [timeZones, t],
  );

  return (
    <LabelledInput
      label={t('branding.timeZone')}
      hint={t('branding.timeZoneHint')}
    >
      <Select
        label={t('branding.timeZone')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabelledInput>
  );
};

export default TimeZoneField;
