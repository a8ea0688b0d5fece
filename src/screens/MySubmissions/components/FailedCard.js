import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import { getFailureMessage } from '../../../components/submissions/failureMessages';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import TaggedRow from '../../../components/TaggedRow';
import Text from '../../../components/Text';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { ROUTES } from '../../../navigation/routes';
import { selectMediaReferences } from '../../../store/selectors/media';
import { reopenRecord } from '../../../sync/submissionChanges';
import { retryRecord } from '../../../sync/synchronize';
import { makeStyles } from '../../../theme';

/** Correct if the server refused particular answers, which a retry would send again. Otherwise Retry. */
const RecoveryButton = ({ record }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, failureKind, fieldErrors } = record;
  const isCorrectable =
    failureKind === 'rejected' && Object.keys(fieldErrors).length > 0;

  const [retrySending] = useAsyncAction(() => dispatch(retryRecord(id)));
  const [correctAnswers] = useAsyncAction(async () => {
    await dispatch(reopenRecord(id));
    navigation.navigate(ROUTES.formFill, { draftId: id });
  });

  return (
    <Button
      variant="link"
      label={t(isCorrectable ? 'submission.correct' : 'submission.retry')}
      onPress={isCorrectable ? correctAnswers : retrySending}
    />
  );
};

const FailedCard = ({ record }) => {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.reason}>
        <TaggedRow tag={<RecoveryButton record={record} />}>
          <Text variant="caption" color="textMuted" style={styles.message}>
            {label
              ? t('mySubmissions.fieldFailure', { label, message })
              : message}
          </Text>
        </TaggedRow>
      </View>
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  reason: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  message: { paddingVertical: spacing.sm },
}));

export default FailedCard;
