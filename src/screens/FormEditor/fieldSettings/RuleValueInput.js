import moment from 'moment';
import { useTranslation } from 'react-i18next';
import ChoiceButtons from '../../../components/inputs/ChoiceButtons';
import DateTimeInput from '../../../components/inputs/DateTimeInput';
import InputError from '../../../components/inputs/InputError';
import { Select } from '../../../components/inputs/Select';
import TextInput from '../../../components/inputs/TextInput';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/formEditor/limits';
import { COMPARISON_RULE } from '../../../domain/formEditor/numberSettings';
import { FIELD_RULES } from '../../../domain/forms/fieldRules';
import {
  DATE_FORMAT,
  TIME_FORMAT,
} from '../../../domain/forms/fieldRules/temporal';
import { formatAnswer } from '../../../fields/registry';
import useNumberInput from './useNumberInput';

const STORED_FORMATS = { date: DATE_FORMAT, time: TIME_FORMAT };

const NumberValueInput = ({ label, unit, value, onChange }) => {
  const { error, inputProps } = useNumberInput({
    rule: COMPARISON_RULE,
    value,
    onChange,
  });

  return (
    <>
      <TextInput
        label={label}
        placeholder={label}
        suffix={unit}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        {...inputProps}
      />
      <InputError message={error} />
    </>
  );
};

/** The value that a rule compares with the answer to `source`. */
const RuleValueInput = ({ source, ...props }) => {
  const { t } = useTranslation();
  const { label, value, onChange } = props;

  if (source.options) {
    return <Select options={source.options} {...props} />;
  }
  if (source.type === 'yesNo') {
    const options = [
      { id: true, label: t('common.yes') },
      { id: false, label: t('common.no') },
    ];
    return <ChoiceButtons options={options} {...props} />;
  }
  if (FIELD_RULES[source.type].isNumeric) {
    return <NumberValueInput unit={source.unit} {...props} />;
  }
  if (source.type in STORED_FORMATS) {
    const storedFormat = STORED_FORMATS[source.type];
    return (
      <DateTimeInput
        mode={source.type}
        label={label}
        value={value && moment(value, storedFormat).toDate()}
        text={value && formatAnswer(value, source)}
        onChange={date => onChange(moment(date).format(storedFormat))}
      />
    );
  }
  return (
    <TextInput
      label={label}
      placeholder={label}
      value={String(value ?? '')}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      onChangeText={onChange}
    />
  );
};

export default RuleValueInput;
