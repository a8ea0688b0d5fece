import { useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import Icon from '../Icon';
import Text, { MAX_FONT_SCALE } from '../Text';
import InputBox from './InputBox';

/** `label` is the accessible name. Wrap the input in LabelledInput for a visible one. */
const TextInput = ({
  label,
  icon,
  suffix,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputBox isFocused={isFocused} hasError={hasError} style={style}>
      {icon && (
        <Icon name={icon} size={20} color="textMuted" style={styles.icon} />
      )}
      <NativeTextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={mode}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {Boolean(suffix) && (
        <Text color="textMuted" numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </InputBox>
  );
};

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  icon: { marginStart: spacing.md },
  // No lineHeight: on iOS it pushes single-line text off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  suffix: { maxWidth: '40%', marginEnd: spacing.lg },
}));

export default TextInput;
