import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { getDisplayStatus } from '../../../domain/tasks/status';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import useTaskAction from '../../../hooks/useTaskAction';
import useTaskDistance from '../../../hooks/useTaskDistance';
import { formatPair, formatTime, formatTimestamp } from '../../../i18n/format';
import { formatParts } from '../../../i18n/formatTasks';
import { ROUTES } from '../../../navigation/routes';
import { makeStyles } from '../../../theme';

const NextTaskRow = ({ task, now }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const action = useTaskAction(task);
  const distance = useTaskDistance(task);
  const status = getDisplayStatus(task, now);
  const formatStart = moment(task.start).isSame(now, 'day')
    ? formatTime
    : formatTimestamp;

  const openTask = () =>
    navigation.navigate(ROUTES.taskDetail, { taskId: task.id });
  // The next task replaces a completed one here, so a double tap on Mark done would complete both.
  const button =
    action?.name === 'complete'
      ? { label: t('tasks.today.open'), onPress: openTask }
      : action;

  return (
    <Row wrap gap="md" style={styles.row}>
      <Touchable
        onPress={openTask}
        style={[styles.details, isTextLarge && styles.fullWidth]}
      >
        <Text
          variant="caption"
          color={status === 'overdue' ? 'error' : 'textMuted'}
        >
          {formatPair(
            status === 'planned'
              ? t('tasks.today.next')
              : t(`tasks.status.${status}`),
            formatStart(task.start),
          )}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {task.title}
        </Text>
        {task.placeId && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatParts([task.placeName, distance])}
          </Text>
        )}
      </Touchable>
      {button && (
        <Button
          label={button.label}
          onPress={button.onPress}
          style={isTextLarge && styles.fullWidth}
        />
      )}
    </Row>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: {
    flexGrow: 1,
    flexBasis: 120,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  fullWidth: { flexBasis: '100%' },
}));

export default NextTaskRow;
