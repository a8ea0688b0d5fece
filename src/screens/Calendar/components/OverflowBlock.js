import { useTranslation } from 'react-i18next';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { makeStyles } from '../../../theme';

/** Stands for the overlapping tasks that do not fit side by side. */
const OverflowBlock = ({ block: { tasks, frame }, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('calendar.moreTasks', { count: tasks.length })}
      onPress={() => onPress(tasks)}
      style={[styles.block, frame]}
    >
      <Text
        variant="tag"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {t('calendar.overflowCount', { count: tasks.length })}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  block: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.textMutedTint,
  },
}));

export default OverflowBlock;
