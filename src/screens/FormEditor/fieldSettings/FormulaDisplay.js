import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InputBox from '../../../components/inputs/InputBox';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { insertItems } from '../../../domain/formEditor/fieldList';
import {
  getReferencedId,
  OPERATOR_SIGNS,
} from '../../../domain/formEditor/formulaSymbols';
import { makeStyles } from '../../../theme';

/** `getOperandLabel(fieldId)` returns null for a deleted field. */
const FormulaDisplay = ({ symbols, cursorIndex, getOperandLabel }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderSymbol = (symbol, index) => {
    const fieldId = getReferencedId(symbol);
    if (fieldId) {
      const label = getOperandLabel(fieldId);
      return (
        <Tag
          key={index}
          tone={label ? 'accent' : 'error'}
          label={label ?? t('formEditor.field.missing')}
        />
      );
    }
    return (
      <Text
        key={index}
        variant="sectionTitle"
        style={symbol in OPERATOR_SIGNS && styles.operator}
      >
        {OPERATOR_SIGNS[symbol] ?? symbol}
      </Text>
    );
  };

  return (
    <InputBox
      accessible
      aria-live="polite"
      wrap
      padding="md"
      style={styles.box}
    >
      {insertItems(symbols.map(renderSymbol), cursorIndex, [
        <View key="cursor" style={styles.cursor} />,
      ])}
      {symbols.length === 0 && (
        <Text color="textMuted">{t('formEditor.formula.placeholder')}</Text>
      )}
    </InputBox>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  box: { rowGap: spacing.xs },
  operator: { marginHorizontal: spacing.xs + 2 },
  cursor: {
    width: 2,
    height: 24,
    marginHorizontal: 2,
    backgroundColor: colors.accent,
  },
}));

export default FormulaDisplay;
