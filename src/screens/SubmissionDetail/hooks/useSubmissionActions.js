import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { canDeleteSubmission, canEditSubmission } from '../../../domain/rights';
import { ROUTES } from '../../../navigation/routes';
import usePdfAction from '../../../pdf/usePdfAction';
import { selectUser } from '../../../store/sessionSlice';
import {
  discardRecord,
  queueSubmissionDeletion,
  reopenRecord,
  startSubmissionEdit,
} from '../../../sync/submissionChanges';
import { retryRecord } from '../../../sync/synchronize';

const buildRemovalAction = (
  { navigation, confirmSheet },
  { label, title, message, removeSubmission },
) => ({
  icon: 'trash-can-outline',
  label,
  isDestructive: true,
  onPress: () =>
    confirmSheet.open({
      title,
      message,
      confirmLabel: label,
      onConfirm: () => {
        navigation.goBack();
        return removeSubmission();
      },
    }),
});

const listSyncedActions = context => {
  const { t, dispatch, navigation, user, submission, pdfAction } = context;

  const editSubmission = async () => {
    const isUnchangedCopy = await dispatch(startSubmissionEdit(submission));
    navigation.navigate(ROUTES.formFill, {
      draftId: submission.id,
      isUnchangedCopy,
    });
  };

  return [
    canEditSubmission(user, submission) && {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: editSubmission,
    },
    pdfAction,
    canDeleteSubmission(user, submission) &&
      buildRemovalAction(context, {
        label: t('common.delete'),
        title: t('submission.deleteTitle'),
        message: t('submission.deleteMessage'),
        removeSubmission: () => dispatch(queueSubmissionDeletion(submission)),
      }),
  ];
};

const listChangeActions = context => {
  const { t, dispatch, navigation, submission } = context;
  const removeSubmission = () => dispatch(discardRecord(submission.id));
  if (submission.operation === 'deleteSubmission') {
    return [
      {
        icon: 'undo',
        label: t('submission.cancelDeletion'),
        onPress: removeSubmission,
      },
    ];
  }

  const reopenAsDraft = async () => {
    await dispatch(reopenRecord(submission.id));
    navigation.replace(ROUTES.formFill, { draftId: submission.id });
  };
  const discardTexts = submission.baseRevisionId
    ? {
        label: t('submission.discardChanges'),
        title: t('submission.discardChangesTitle'),
        message: t('submission.discardChangesMessage'),
      }
    : {
        label: t('submission.discard'),
        title: t('submission.discardTitle'),
        message: t('submission.discardMessage'),
      };
  const editLabel =
    submission.failureKind === 'rejected'
      ? t('submission.correct')
      : t('common.edit');

  return [
    { icon: 'pencil-outline', label: editLabel, onPress: reopenAsDraft },
    buildRemovalAction(context, { ...discardTexts, removeSubmission }),
  ];
};

const listPendingActions = context => {
  const { t, dispatch, submission } = context;
  const retryAction = submission.status === 'failed' && {
    icon: 'refresh',
    label: t('submission.retry'),
    onPress: () => dispatch(retryRecord(submission.id)),
  };
  const changeActions = submission.isOutcomeUnknown
    ? []
    : listChangeActions(context);
  const pdfAction =
    submission.operation !== 'deleteSubmission' && context.pdfAction;

  return submission.failureKind === 'rejected'
    ? [pdfAction, retryAction, ...changeActions]
    : [...changeActions, retryAction, pdfAction];
};

/**
 * What the user may do with a submission, with the main action last.
 * Each action is `{ icon, label, isDestructive, isBusy, onPress }`.
 */
const useSubmissionActions = ({ submission, version, confirmSheet }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const pdfAction = usePdfAction({ submission, version, confirmSheet });

  const listActions =
    submission.status === 'synced' ? listSyncedActions : listPendingActions;
  return listActions({
    t,
    dispatch,
    navigation,
    user,
    submission,
    confirmSheet,
    pdfAction,
  }).filter(Boolean);
};

export default useSubmissionActions;
