import { makeStyles } from '../../theme';
import Icon from '../Icon';
import { Column } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';

const ICONS = {
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline' },
};

/** A radio button, or a checkbox with `isMultiple`. */
const OptionRow = ({
  label,
  hint,
  trailing,
  isSelected,
  isMultiple,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const role = isMultiple ? 'checkbox' : 'radio';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      <Icon
        name={ICONS[role][isSelected]}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <Column fill>
        <Text variant={isSelected || hint ? 'rowTitle' : 'input'}>{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
}));

export default OptionRow;
