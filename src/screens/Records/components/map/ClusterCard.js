import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Divider from '../../../../components/Divider';
import IconButton from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Layout';
import { QueryRetryNotice } from '../../../../components/states/RetryNotice';
import Skeleton from '../../../../components/states/Skeleton';
import Text from '../../../../components/Text';
import { formatNumber } from '../../../../i18n/format';
import { makeStyles } from '../../../../theme';
import { FLOATING_SHADOW } from '../../../../theme/tokens';
import { useRows } from '../../hooks/viewQueries';
import RecordRow from '../RecordRow';

/** The newest submission of a tapped pin, and a link to the others. */
const ClusterCard = ({
  cluster: { count, bounds },
  filters,
  onListArea,
  onClose,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const areaFilters = useMemo(
    () => ({ ...filters, bounds }),
    [filters, bounds],
  );
  const rows = useRows(areaFilters, { limit: 1 });
  const submission = rows.currentData?.pages[0].items[0];

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column fill>
          <Text
            role="heading"
            variant="captionStrong"
            color="textMuted"
            aria-live="polite"
          >
            {t('records.map.countHere', { count, number: formatNumber(count) })}
          </Text>
        </Column>
        {count > 1 && (
          <Button
            variant="link"
            label={t('records.map.listAll')}
            onPress={() => onListArea(bounds)}
          />
        )}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <Divider />
      {submission && <RecordRow submission={submission} />}
      {!rows.currentData && rows.isFetching && <Skeleton rowCount={1} />}
      <QueryRetryNotice query={rows} />
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { boxShadow: FLOATING_SHADOW },
  header: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
}));

export default ClusterCard;
