import { Text as NativeText } from 'react-native';
import { makeStyles } from '../theme';

export const MAX_FONT_SCALE = 2;
// Large variants scale less, as the system's own do, so that a long word still fits on a line.
const MAX_FONT_SCALES = { figure: 1.4, pageTitle: 1.5, sheetTitle: 1.7 };

/** `variant` is a key of theme.typography, and `color` a key of theme.colors. */
const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...overrides
}) => {
  const styles = useStyles(variant, color, align);
  const props = {
    maxFontSizeMultiplier: MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
    ...overrides,
  };

  return <NativeText style={[styles.text, style]} {...props} />;
};

const useStyles = makeStyles(
  ({ colors, typography }, variant, color, align) => ({
    text: { ...typography[variant], color: colors[color], textAlign: align },
  }),
);

export default Text;
