import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme';

// Inter's average advance at the chart's font size. SVG text cannot be measured before it is drawn.
const CHARACTER_WIDTH = 7;

/** The distance from a line's vertical centre to its baseline. */
export const BASELINE_OFFSET = 4;

export const estimateTextWidth = text => text.length * CHARACTER_WIDTH;

export const truncateToWidth = (text, width) => {
  const characters = Array.from(text);
  const maxLength = Math.max(2, Math.floor(width / CHARACTER_WIDTH));
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
};

/** Returns the centre nearest to `x` at which `text` stays inside a chart of `width`. */
export const clampTextCenter = (text, x, width) => {
  const halfWidth = estimateTextWidth(text) / 2;
  return Math.min(Math.max(x, halfWidth), width - halfWidth);
};

const ChartText = ({ isStrong = false, ...props }) => {
  const { colors, fonts, typography } = useTheme();

  return (
    <SvgText
      fill={isStrong ? colors.text : colors.textMuted}
      fontFamily={isStrong ? fonts.bold : fonts.regular}
      fontSize={typography.tag.fontSize}
      textAnchor="middle"
      {...props}
    />
  );
};

export default ChartText;
