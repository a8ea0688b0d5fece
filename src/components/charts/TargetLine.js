import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Column, Row } from '../Layout';
import Text from '../Text';

export const TargetLine = props => (
  <Line
    stroke={useTheme().colors.text}
    strokeWidth={1.5}
    strokeDasharray="5 4"
    {...props}
  />
);

export const TargetLegend = ({ label }) => (
  <Row gap="sm">
    <Svg width={23} height={2}>
      <TargetLine x1={0} x2={23} y1={1} y2={1} />
    </Svg>
    <Column fill>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  </Row>
);
