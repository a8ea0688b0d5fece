import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { formatBytes } from '../../../i18n/formatBytes';
import { selectQueuedBytes } from '../../../store/selectors/media';
import { makeStyles } from '../../../theme';

const QueueSummary = ({ records, onSync }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const queuedBytes = useSelector(selectQueuedBytes);
  const count = records.length;

  return (
    <Row gap="md" style={styles.row}>
      <Column fill style={styles.text}>
        <Text variant="caption" color="textMuted">
          {queuedBytes > 0
            ? t('mySubmissions.waitingCountWithSize', {
                count,
                size: formatBytes(queuedBytes),
              })
            : t('mySubmissions.waitingCount', { count })}
        </Text>
      </Column>
      <Button variant="link" label={t('sync.syncNow')} onPress={onSync} />
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { marginVertical: -spacing.md },
  text: { paddingVertical: spacing.md },
}));

export default QueueSummary;
