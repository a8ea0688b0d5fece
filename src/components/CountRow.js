import { formatNumber } from '../i18n/format';
import { Column, Row } from './Layout';
import Text from './Text';

const MAX_FONT_SCALE = 1.4;

/** Figures side by side. Each count is `{ key, count, label, color }`; `color` is optional. */
const CountRow = ({ counts }) => (
  <Row gap="sm" padding="md" align="flex-start">
    {counts.map(({ key, count, label, color }) => (
      <Column key={key} accessible fill align="center">
        <Text
          variant="pageTitle"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatNumber(count)}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Column>
    ))}
  </Row>
);

export default CountRow;
