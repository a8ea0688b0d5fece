import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { makeStyles } from '../../../theme';

const QueueSummary = ({ records, onSync }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.row}>
      <Column fill>
        <Text variant="caption" color="textMuted">
          {t('mySubmissions.waitingCount', { count: records.length })}
        </Text>
      </Column>
      <Button variant="link" label={t('sync.syncNow')} onPress={onSync} />
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { marginVertical: -spacing.md },
}));

export default QueueSummary;
