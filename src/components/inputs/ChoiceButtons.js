import { makeStyles } from '../../theme';
import Icon from '../Icon';
import { Row } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';

/** A few short options side by side. Each is `{ id, label }`. */
const ChoiceButtons = ({ label, options, value, hasError, onChange }) => {
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={label} wrap gap="sm" align="stretch">
      {options.map(option => {
        const isSelected = option.id === value;
        return (
          <Touchable
            key={String(option.id)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.id)}
            style={[
              styles.option,
              hasError && styles.invalid,
              isSelected && styles.selected,
            ]}
          >
            {isSelected && <Icon name="check" size={18} color="onPrimary" />}
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  // Reserves the width of the check mark, so that selecting does not resize the buttons.
  unselectedLabel: { marginHorizontal: 11 },
}));

export default ChoiceButtons;
