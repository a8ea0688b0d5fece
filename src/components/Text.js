import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of theme.typography, and `color` a key of theme.colors. */
const Text = ({ variant = 'body', color = 'text', align, style, ...props }) => {
  const { typography, colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
