import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { OPERATOR_SIGNS } from '../../../domain/formEditor/formulaSymbols';
import { makeStyles } from '../../../theme';

const KEY_ROWS = [
  ['7', '8', '9', '(', ')'],
  ['4', '5', '6', '*', '/'],
  ['1', '2', '3', '+', '-'],
  ['0', '.', 'left', 'right', 'delete'],
];
const NUMBER_KEY_PATTERN = /[\d.]/;

const FormulaKeypad = ({ onInsert, onDelete, onMoveCursor }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const commands = {
    left: { icon: 'chevron-left', onPress: () => onMoveCursor(-1) },
    right: { icon: 'chevron-right', onPress: () => onMoveCursor(1) },
    delete: { icon: 'backspace-outline', onPress: () => onDelete() },
  };

  const renderKey = key => {
    if (key in commands) {
      return (
        <Touchable
          key={key}
          aria-label={t(`formEditor.formula.keys.${key}`)}
          onPress={commands[key].onPress}
          style={styles.key}
        >
          <Icon name={commands[key].icon} color="textMuted" />
        </Touchable>
      );
    }

    const isOperator = !NUMBER_KEY_PATTERN.test(key);
    return (
      <Touchable
        key={key}
        onPress={() => onInsert(key)}
        style={[styles.key, isOperator && styles.operatorKey]}
      >
        <Text variant="sheetTitle" color={isOperator ? 'accent' : 'text'}>
          {OPERATOR_SIGNS[key] ?? key}
        </Text>
      </Touchable>
    );
  };

  return (
    <Column gap="xs">
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap="xs" align="stretch">
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  operatorKey: { backgroundColor: colors.accentTint },
}));

export default FormulaKeypad;
