import { useSelector } from 'react-redux';
import { getDisplayStatus } from '../../domain/tasks/status';
import useIsTextLarge from '../../hooks/useIsTextLarge';
import {
  formatAssignees,
  formatPeriod,
  formatTimeRange,
} from '../../i18n/formatTasks';
import { selectDisplayNamesById } from '../../store/selectors/tasks';
import { makeStyles } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import { Column, Row } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';
import { TASK_APPEARANCES } from './taskAppearances';
import TaskStatusTag from './TaskStatusTag';

const DetailLine = ({ icon, text }) =>
  Boolean(text) && (
    <Row gap="xs">
      <Icon name={icon} size={15} color="textMuted" />
      <Column fill>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {text}
        </Text>
      </Column>
    </Row>
  );

/** `showsDay` is for lists whose headings do not name the day. */
const TaskCard = ({ task, now, showsDay, showsAssignees, onPress }) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const namesById = useSelector(selectDisplayNamesById);
  const status = getDisplayStatus(task, now);

  return (
    <Card>
      <Touchable onPress={() => onPress(task)} style={styles.row}>
        {!isTextLarge && <IconBadge {...TASK_APPEARANCES[status]} />}
        <Column fill style={styles.details}>
          <Row wrap justify="space-between" gap="xs">
            <Text variant="rowTitle" style={styles.title}>
              {task.title}
            </Text>
            {status !== 'planned' && <TaskStatusTag status={status} />}
          </Row>
          <DetailLine
            icon={task.recurrence ? 'repeat' : 'clock-outline'}
            text={showsDay ? formatPeriod(task) : formatTimeRange(task)}
          />
          <DetailLine icon="map-marker-outline" text={task.placeName} />
          {showsAssignees && (
            <DetailLine
              icon="account-outline"
              text={formatAssignees(task, namesById)}
            />
          )}
        </Column>
      </Touchable>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { gap: 2 },
  title: { flexShrink: 1 },
}));

export default TaskCard;
