import ChoiceButtons from '../../components/inputs/ChoiceButtons';
import i18next from '../../i18n';
import toggleAnswer from '../common/toggleAnswer';

const formatValue = value =>
  value ? i18next.t('common.yes') : i18next.t('common.no');

const Input = ({ field, value, hasError, onChange }) => (
  <ChoiceButtons
    label={field.label}
    options={[true, false].map(id => ({ id, label: formatValue(id) }))}
    value={value}
    hasError={hasError}
    onChange={answer => onChange(toggleAnswer(field, value, answer))}
  />
);

export default { icon: 'toggle-switch-outline', Input, formatValue };
