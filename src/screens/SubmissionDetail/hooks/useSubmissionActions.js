import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getDay } from '../../../domain/days';
import { REPORT_CONTENT_TYPES } from '../../../domain/reports';
import { canDeleteSubmission, canEditSubmission } from '../../../domain/rights';
import { ROUTES } from '../../../navigation/routes';
import { selectUser } from '../../../store/sessionSlice';
import { shareServerFile } from '../../../sync/sharing';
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
  const { t, dispatch, navigation, user, submission } = context;

  const editSubmission = async () => {
    const isUnchangedCopy = await dispatch(startSubmissionEdit(submission));
    navigation.navigate(ROUTES.formFill, {
      draftId: submission.id,
      isUnchangedCopy,
    });
  };

  const sharePdf = () =>
    dispatch(
      shareServerFile({
        url: `/submissions/${submission.id}/pdf`,
        fileName: t('reports.submissionFileName', {
          title: submission.title,
          day: getDay(submission.createdAt),
        }),
        contentType: REPORT_CONTENT_TYPES.pdf,
      }),
    );

  return [
    canEditSubmission(user, submission) && {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: editSubmission,
    },
    { icon: 'export-variant', label: t('reports.sharePdf'), onPress: sharePdf },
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

  return [
    submission.status === 'failed' && {
      icon: 'refresh',
      label: t('submission.retry'),
      onPress: () => dispatch(retryRecord(submission.id)),
    },
    ...(submission.isOutcomeUnknown ? [] : listChangeActions(context)),
  ];
};

/** What the user may do with a submission. Each action is `{ icon, label, isDestructive, onPress }`. */
const useSubmissionActions = (submission, confirmSheet) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);

  const listActions =
    submission.status === 'synced' ? listSyncedActions : listPendingActions;
  return listActions({
    t,
    dispatch,
    navigation,
    user,
    submission,
    confirmSheet,
  }).filter(Boolean);
};

export default useSubmissionActions;
