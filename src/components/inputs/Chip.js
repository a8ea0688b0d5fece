import { makeStyles } from '../../theme';
import Icon from '../Icon';
import { Row } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';

/** A filter or period pill. Its touch target is taller than its outline. */
const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable onPress={() => onPress()} style={styles.target} {...props}>
      <Row gap="xs" style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
