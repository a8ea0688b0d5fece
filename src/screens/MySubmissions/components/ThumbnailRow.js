import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout';
import MediaThumbnail from '../../../components/MediaThumbnail';
import Text from '../../../components/Text';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { makeStyles } from '../../../theme';

const THUMBNAIL_SIZE = 44;
// What fits on a screen that is 320 wide.
const MAX_CELL_COUNT = 4;

const ThumbnailRow = ({ references }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const visibleReferences =
    references.length > MAX_CELL_COUNT
      ? references.slice(0, MAX_CELL_COUNT - 1)
      : references;
  const hiddenCount = references.length - visibleReferences.length;

  return (
    <Row gap="sm" style={[styles.row, !isTextLarge && styles.indented]}>
      {visibleReferences.map(({ item, kind }) => (
        <MediaThumbnail
          key={item.mediaId}
          item={item}
          kind={kind}
          size={THUMBNAIL_SIZE}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="captionStrong" color="textMuted">
          {t('mySubmissions.hiddenMediaCount', { count: hiddenCount })}
        </Text>
      )}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingStart: spacing.lg, paddingBottom: spacing.lg },
  // Aligns with the title above, whose badge is as wide as a thumbnail. Large text has no badge.
  indented: { marginStart: THUMBNAIL_SIZE + spacing.md },
}));

export default ThumbnailRow;
