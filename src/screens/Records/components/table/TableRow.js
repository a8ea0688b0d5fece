import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SubmissionStatusTag from '../../../../components/submissions/SubmissionStatusTag';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { ROUTES } from '../../../../navigation/routes';
import { makeStyles } from '../../../../theme';
import { hasStatusTag } from '../RecordRow';
import { buildCellTexts } from './cellTexts';
import FixedCell from './FixedCell';
import { MAX_TABLE_FONT_SCALE } from './useTableGrid';

const TableRow = ({ submission, layout, grid }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const texts = useMemo(
    () => buildCellTexts(submission, layout),
    [submission, layout],
  );
  const hasTag = hasStatusTag(submission);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTES.submissionDetail, {
          submissionId: submission.id,
        })
      }
      // Android would otherwise show the covered cells through the pressed fixed cell.
      needsOffscreenAlphaCompositing
      style={[styles.row, { height: grid.rowHeight }]}
    >
      <FixedCell grid={grid} style={styles.title}>
        <Text
          variant="captionStrong"
          numberOfLines={hasTag ? 1 : 2}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {submission.title}
        </Text>
        {hasTag && <SubmissionStatusTag submission={submission} />}
      </FixedCell>
      {grid.mountedColumns.map(({ id }) => (
        <Text
          key={id}
          variant="caption"
          color={texts.has(id) && !submission.deletedAt ? 'text' : 'textMuted'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={[styles.cell, { width: grid.columnWidth }]}
        >
          {texts.get(id) ?? t('records.table.emptyCell')}
        </Text>
      ))}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: {
    alignItems: 'flex-start',
    gap: 2,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    backgroundColor: colors.surface,
  },
  cell: {
    alignSelf: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
}));

export default memo(TableRow);
