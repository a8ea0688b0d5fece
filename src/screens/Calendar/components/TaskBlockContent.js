import { useWindowDimensions, View } from 'react-native';
import Icon from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { TASK_APPEARANCES } from '../../../components/tasks/taskAppearances';
import Text from '../../../components/Text';
import { getInitials } from '../../../domain/text';
import { formatTimeRange } from '../../../i18n/formatTasks';
import { makeStyles, useTheme } from '../../../theme';

const MIN_DETAIL_WIDTH = 72;
const MIN_TITLE_WIDTH = 30;
const MIN_INITIALS_WIDTH = 21;
const MAX_FONT_SCALE = 1.3;

const useLineCount = (height, variant) => {
  const { spacing, typography } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return Math.max(
    1,
    Math.floor(
      (height - spacing.sm) / (typography[variant].lineHeight * fontScale),
    ),
  );
};

const BlockText = props => (
  <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
);

/** Both initials on one line, or a line each where `width` is too small for that. */
const splitInitials = (name, width) =>
  width < MIN_INITIALS_WIDTH
    ? Array.from(getInitials(name))
    : [getInitials(name)];

/** A week's block is narrower than most words, so each word is truncated on its own line. */
const NarrowContent = ({ task, frame, icon, status, assignees }) => {
  const lineCount = useLineCount(frame.height, 'tag');
  const words = frame.width < MIN_TITLE_WIDTH ? [] : task.title.split(/\s+/);
  const initials =
    assignees && task.assigneeIds.length === 1
      ? splitInitials(assignees, frame.width)
      : [];
  const texts = [...initials, ...words];
  const hasIcon = status !== 'planned' || texts.length === 0;
  const lines = texts.slice(0, hasIcon ? lineCount - 1 : lineCount);

  return (
    <>
      {hasIcon && icon}
      {lines.map((line, index) => (
        <BlockText
          key={index}
          variant="tag"
          allowFontScaling={words.length > 0}
        >
          {line}
        </BlockText>
      ))}
    </>
  );
};

const WideContent = ({ task, frame, icon, status, assignees }) => {
  const styles = useStyles();
  const lineCount = useLineCount(frame.height, 'caption');
  const details = [assignees, task.placeName, formatTimeRange(task)]
    .filter(Boolean)
    .slice(0, lineCount - 1);

  return (
    <>
      <Row gap="xs">
        {status !== 'planned' && icon}
        <BlockText
          variant="label"
          style={[styles.title, status === 'cancelled' && styles.cancelled]}
        >
          {task.title}
        </BlockText>
      </Row>
      {details.map((detail, index) => (
        <BlockText key={index} variant="caption">
          {detail}
        </BlockText>
      ))}
    </>
  );
};

/** As much of a task as fits in `frame`. `status` is its display status. */
const TaskBlockContent = props => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = TASK_APPEARANCES[props.status];
  const isWide = props.frame.width >= MIN_DETAIL_WIDTH;
  const Content = isWide ? WideContent : NarrowContent;

  return (
    <View style={[styles.block, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View
        style={[
          isWide ? styles.wideEdge : styles.narrowEdge,
          { backgroundColor: colors[tone] },
        ]}
      />
      <View style={isWide ? styles.wideContent : styles.narrowContent}>
        <Content
          {...props}
          icon={<Icon name={icon} size={isWide ? 16 : 13} color={tone} />}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ radii, spacing }) => ({
  block: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.small,
  },
  wideEdge: { width: 4 },
  narrowEdge: { width: 2 },
  wideContent: { flex: 1, paddingHorizontal: spacing.sm, paddingTop: 6 },
  narrowContent: {
    flex: 1,
    paddingStart: 1,
    // Two wide initials need slightly more than half of a week's column.
    marginEnd: -3,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
}));

export default TaskBlockContent;
