import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import Icon from './Icon';
import { Column } from './Layout';
import { MAX_FONT_SCALE } from './Text';

/** An Icon that is centred on the first line of text in `variant` beside it, at any text size. */
const LineIcon = ({ variant, ...props }) => {
  const { lineHeight } = useTheme().typography[variant];
  const { fontScale } = useWindowDimensions();
  const minHeight = lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Column justify="center" style={{ minHeight }}>
      <Icon {...props} />
    </Column>
  );
};

export default LineIcon;
