import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../domain/lists';
import OptionSheet from '../sheets/OptionSheet';
import useSheet from '../sheets/useSheet';
import SelectBox from './SelectBox';

const SheetSelect = ({
  label,
  options,
  selectedIds,
  isMultiple,
  onSelect,
  ...boxProps
}) => {
  const sheet = useSheet();
  const text = options
    .filter(option => selectedIds.includes(option.id))
    .map(option => option.label)
    .join(', ');

  return (
    <>
      <SelectBox label={label} text={text} onPress={sheet.open} {...boxProps} />
      <OptionSheet
        sheet={sheet}
        title={label}
        options={options}
        selectedIds={selectedIds}
        isMultiple={isMultiple}
        onSelect={onSelect}
      />
    </>
  );
};

/** Picks one option id in a sheet. Other props go to SelectBox. */
export const Select = ({ value, onChange, ...props }) => {
  const { t } = useTranslation();

  return (
    <SheetSelect
      placeholder={t('fields.chooseOne')}
      selectedIds={[value]}
      onSelect={onChange}
      {...props}
    />
  );
};

/** Picks a list of option ids in a sheet. */
export const MultiSelect = ({ value, onChange, ...props }) => {
  const { t } = useTranslation();

  return (
    <SheetSelect
      isMultiple
      placeholder={t('fields.chooseMany')}
      selectedIds={value}
      onSelect={optionId => onChange(toggleItem(value, optionId))}
      {...props}
    />
  );
};
