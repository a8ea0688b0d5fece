import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DateTimeInput from '../../components/inputs/DateTimeInput';
import { Column, Row } from '../../components/Layout';
import { useFormContext } from '../FormContext';

/** Builds a date, time or dateTime field type. `parseStoredValue` returns a moment. */
const defineTemporalField = ({
  icon,
  mode,
  storedFormat,
  parseStoredValue,
  formatValue,
}) => {
  const Input = ({ field, value, hasError, onChange }) => {
    const { t } = useTranslation();
    const { saveNow } = useFormContext();
    const changeDate = date => onChange(moment(date).format(storedFormat));

    return (
      <Row gap="sm">
        <Column fill>
          <DateTimeInput
            mode={mode}
            label={field.label}
            value={value && parseStoredValue(value).toDate()}
            text={value && formatValue(value)}
            hasError={hasError}
            onBeforeOpen={saveNow}
            onChange={changeDate}
            onClear={() => onChange(null)}
          />
        </Column>
        {!value && (
          <Button
            variant="link"
            label={mode === 'date' ? t('common.today') : t('fields.now')}
            onPress={() => changeDate(new Date())}
          />
        )}
      </Row>
    );
  };

  return { icon, Input, formatValue };
};

export default defineTemporalField;
