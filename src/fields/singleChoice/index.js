import { View } from 'react-native';
import ChoiceButtons from '../../components/inputs/ChoiceButtons';
import OptionRow from '../../components/inputs/OptionRow';
import PlatformPicker from '../../components/inputs/PlatformPicker';
import { Select } from '../../components/inputs/Select';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '../../components/sheets/OptionSheet';
import { formatOptionLabels } from '../../domain/forms/fieldRules/choice';
import toggleAnswer from '../common/toggleAnswer';

const MAX_INLINE_OPTIONS = 5;
const MAX_BUTTON_OPTIONS = 3;
const MAX_BUTTON_LABEL_LENGTH = 8;

const Input = ({ field, value, hasError, onChange }) => {
  const { label, options } = field;
  const selectOption = optionId =>
    onChange(toggleAnswer(field, value, optionId));

  if (options.length > MAX_INLINE_OPTIONS) {
    const Picker =
      options.length > MAX_OPTIONS_WITHOUT_SEARCH ? Select : PlatformPicker;
    return (
      <Picker
        label={label}
        options={options}
        value={value}
        hasError={hasError}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    );
  }

  const hasShortLabels = options.every(
    option => option.label.length <= MAX_BUTTON_LABEL_LENGTH,
  );
  if (options.length <= MAX_BUTTON_OPTIONS && hasShortLabels) {
    return (
      <ChoiceButtons
        label={label}
        options={options}
        value={value}
        hasError={hasError}
        onChange={selectOption}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={option.id}
          label={option.label}
          isSelected={option.id === value}
          onPress={() => selectOption(option.id)}
        />
      ))}
    </View>
  );
};

export default {
  icon: 'radiobox-marked',
  Input,
  formatValue: formatOptionLabels,
};
