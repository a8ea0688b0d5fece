import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// One line still fits sizes.control, which floating buttons and toasts are positioned by.
const MAX_LABEL_FONT_SCALE = 1.5;

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'accent',
  destructive: 'onError',
  link: 'accent',
};

/** `variant` is primary, outline, destructive or link. A busy button ignores presses. */
const Button = ({
  label,
  variant = 'primary',
  color = CONTENT_COLORS[variant],
  icon,
  trailingIcon,
  isBusy = false,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.content,
        variant !== 'link' && styles.box,
        styles[variant],
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === 'link' ? 'label' : 'rowTitle'}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.error },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
}));

export default Button;
