import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../../../components/Layout';
import Text from '../../../components/Text';
import { useTheme } from '../../../theme';

const SIZE = 64;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const TaskProgressRing = ({ doneCount, totalCount }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {doneCount > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.secondary}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * doneCount) / totalCount,
              CIRCUMFERENCE,
            ]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text
          variant={totalCount < 10 ? 'sectionTitle' : 'captionStrong'}
          allowFontScaling={false}
        >
          {t('tasks.today.progress', { doneCount, totalCount })}
        </Text>
      </Column>
    </View>
  );
};

export default TaskProgressRing;
