import { View } from 'react-native';
import OptionRow from '../../components/inputs/OptionRow';
import { MultiSelect } from '../../components/inputs/Select';
import { formatOptionLabels } from '../../domain/forms/fieldRules/choice';
import { toggleItem } from '../../domain/lists';

const MAX_INLINE_OPTIONS = 7;

const Input = ({ field: { label, options }, value, hasError, onChange }) => {
  const selectedIds = value ?? [];

  if (options.length > MAX_INLINE_OPTIONS) {
    return (
      <MultiSelect
        label={label}
        options={options}
        value={selectedIds}
        hasError={hasError}
        onChange={onChange}
      />
    );
  }
  return (
    <View>
      {options.map(option => (
        <OptionRow
          key={option.id}
          isMultiple
          label={option.label}
          isSelected={selectedIds.includes(option.id)}
          onPress={() => onChange(toggleItem(selectedIds, option.id))}
        />
      ))}
    </View>
  );
};

export default {
  icon: 'checkbox-multiple-marked-outline',
  Input,
  formatValue: formatOptionLabels,
};
