import { useTranslation } from 'react-i18next';
import Chip from '../../../components/inputs/Chip';
import { Row } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/sheets/OptionSheet';
import useSheet from '../../../components/sheets/useSheet';
import { FIELD_RULES } from '../../../domain/forms/fieldRules';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { makeStyles } from '../../../theme';
import { useEditor } from '../EditorContext';

// More chips would push the keypad and the formula apart on a small screen.
const MAX_CHIPS = 3;

const isNumeric = field => FIELD_RULES[field.type].isNumeric;

/** Chips for the numeric fields just before `field`, and a sheet with all of them. */
const OperandPicker = ({ field, getOperandLabel, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { fields } = useEditor().content;
  const options = fields
    .filter(other => other !== field && isNumeric(other))
    .map(({ id }) => ({ id, label: getOperandLabel(id) }));
  const earlierCount = fields
    .slice(0, fields.indexOf(field))
    .filter(isNumeric).length;
  const startIndex = Math.max(0, earlierCount - MAX_CHIPS);

  const [selectInSheet] = useAsyncAction(async fieldId => {
    await sheet.close();
    onSelect(fieldId);
  });

  if (options.length === 0) {
    return <Notice message={t('formEditor.formula.noOperands')} />;
  }
  return (
    <Row wrap style={styles.chips}>
      {options
        .slice(startIndex, startIndex + MAX_CHIPS)
        .map(({ id, label }) => (
          <Chip key={id} label={label} onPress={() => onSelect(id)} />
        ))}
      {options.length > MAX_CHIPS && (
        <Chip
          label={t('formEditor.formula.allOperands')}
          trailingIcon="chevron-down"
          onPress={sheet.open}
        />
      )}
      <OptionSheet
        sheet={sheet}
        title={t('formEditor.formula.pickOperand')}
        options={options}
        selectedIds={[]}
        onSelect={selectInSheet}
      />
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  chips: { columnGap: spacing.sm },
}));

export default OperandPicker;
