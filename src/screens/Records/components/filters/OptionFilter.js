import OptionSheet from '../../../../components/sheets/OptionSheet';
import useSheet from '../../../../components/sheets/useSheet';
import FilterChip from './FilterChip';

/** The option whose id is undefined removes the filter. */
const OptionFilter = ({ name, options, value, onChange }) => {
  const sheet = useSheet();

  return (
    <>
      <FilterChip
        name={name}
        label={options.find(option => option.id === value)?.label ?? name}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={name}
        options={options}
        selectedIds={[value]}
        onSelect={onChange}
      />
    </>
  );
};

export default OptionFilter;
