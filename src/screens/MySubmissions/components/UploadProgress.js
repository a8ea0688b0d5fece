import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { summarizeUpload } from '../../../domain/media';
import { formatByteProgress } from '../../../i18n/formatBytes';
import { makeStyles } from '../../../theme';

const UploadProgress = ({ mediaList }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, position, kindCount, sentBytes, totalBytes } =
    summarizeUpload(mediaList);
  const label = t('mySubmissions.uploadPosition', {
    kind: t(`media.kinds.${kind}`),
    position,
    count: kindCount,
  });

  return (
    <Column gap="sm" style={styles.container}>
      <ProgressBar label={label} progress={sentBytes / totalBytes} />
      <Row wrap justify="space-between" style={styles.labels}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatByteProgress(sentBytes, totalBytes)}
        </Text>
      </Row>
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  labels: { columnGap: spacing.xl },
}));

export default UploadProgress;
