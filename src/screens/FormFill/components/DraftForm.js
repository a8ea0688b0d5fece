import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OfflineBanner from '../../../components/screen/OfflineBanner';
import Screen from '../../../components/screen/Screen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import FormActionBar from '../../../fields/form/FormActionBar';
import FormPage from '../../../fields/form/FormPage';
import SectionOverviewSheet from '../../../fields/form/SectionOverviewSheet';
import { useAnswerForm } from '../../../fields/form/useAnswerForm';
import useFormPages from '../../../fields/form/useFormPages';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { resetToMySubmissions } from '../../../navigation/actions';
import { selectIsOnline } from '../../../store/connectivitySlice';
import useDraftWriter from '../hooks/useDraftWriter';
import useSaveOnLeave from '../hooks/useSaveOnLeave';

const STATUS_KEYS = {
  saving: 'formFill.saving',
  saved: 'formFill.saved',
  failed: 'formFill.notSaved',
};

const DraftForm = ({ draft, version, isUnchangedCopy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const answerForm = useAnswerForm(version, draft.values);
  const paging = useFormPages(
    answerForm,
    Object.keys(draft.fieldErrors ?? {})[0],
  );
  const { writer, saveStatus } = useDraftWriter(draft, answerForm);
  const leaveSheet = useSaveOnLeave({
    writer,
    draftId: draft.id,
    isUnchangedCopy,
  });
  const overviewSheet = useSheet();

  const [saveAndClose] = useAsyncAction(async () => {
    if (saveStatus === 'empty') {
      showToast(t('formFill.nothingToSave'), { tone: 'warning' });
    } else if (await writer.saveNow()) {
      showToast(t('formFill.draftSaved'));
      navigation.dispatch(resetToMySubmissions({ tab: 'draft' }));
    }
  });

  const [submitAndClose, isSubmitting] = useAsyncAction(async () => {
    await writer.submitNow();
    showToast(
      isOnline ? t('formFill.submitted') : t('formFill.submittedOffline'),
    );
    navigation.dispatch(
      resetToMySubmissions({ tab: 'queued', trackedId: draft.id }),
    );
  });

  return (
    <Screen
      title={version.name}
      subtitle={saveStatus in STATUS_KEYS && t(STATUS_KEYS[saveStatus])}
      action={{
        icon: 'format-list-checks',
        label: t('formFill.overview'),
        onPress: overviewSheet.open,
      }}
    >
      <OfflineBanner message={t('formFill.offline')} />
      <FormPage
        answerForm={answerForm}
        paging={paging}
        submissionId={draft.id}
        taskId={draft.taskId}
        saveNow={writer.saveNow}
        rejectionCodes={draft.fieldErrors}
      />
      <FormActionBar
        paging={paging}
        onSaveDraft={saveAndClose}
        onSubmit={submitAndClose}
        isSubmitting={isSubmitting}
      />
      <SectionOverviewSheet
        sheet={overviewSheet}
        answerForm={answerForm}
        paging={paging}
      />
      <ConfirmSheet sheet={leaveSheet} />
    </Screen>
  );
};

export default DraftForm;
