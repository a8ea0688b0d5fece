import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import { Column, Row } from '../../../components/Layout';
import { getFailureMessage } from '../../../components/submissions/failureMessages';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import Text from '../../../components/Text';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { selectMediaReferences } from '../../../store/selectors/media';
import { retryRecord } from '../../../sync/synchronize';
import { makeStyles } from '../../../theme';

const FailedCard = ({ record }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [retrySending] = useAsyncAction(() => dispatch(retryRecord(record.id)));
  const label = useSelector(
    state =>
      selectMediaReferences(state, record).find(
        ({ path }) => record.fieldErrors[path] === record.errorCode,
      )?.label,
  );
  const message = getFailureMessage(record);

  return (
    <DividedCard>
      <SubmissionRow submission={record} showsStatus />
      <Row gap="md" style={styles.reason}>
        <Column fill style={styles.message}>
          <Text variant="caption" color="textMuted">
            {label
              ? t('mySubmissions.fieldFailure', { label, message })
              : message}
          </Text>
        </Column>
        <Button
          variant="link"
          label={t('submission.retry')}
          onPress={retrySending}
        />
      </Row>
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  reason: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  message: { paddingVertical: spacing.sm },
}));

export default FailedCard;
