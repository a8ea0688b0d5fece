import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Column } from '../../../components/Layout';
import OfflineBanner from '../../../components/screen/OfflineBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import FormActionBar from '../../../fields/form/FormActionBar';
import FormPage from '../../../fields/form/FormPage';
import SectionOverviewSheet from '../../../fields/form/SectionOverviewSheet';
import { useAnswerForm } from '../../../fields/form/useAnswerForm';
import useFormPages from '../../../fields/form/useFormPages';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { formatPair } from '../../../i18n/format';
import { resetToMySubmissions } from '../../../navigation/actions';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectOwnTask } from '../../../store/selectors/tasks';
import { sendDueRecords } from '../../../sync/synchronize';
import { waitWithTimeout } from '../../../sync/waitWithTimeout';
import useDraftWriter from '../hooks/useDraftWriter';
import useReloadOnFocus from '../hooks/useReloadOnFocus';
import useSaveOnLeave from '../hooks/useSaveOnLeave';
import SaveStatusScreen from './SaveStatusScreen';

// A record that is acknowledged within this time opens under Synced, without passing through Queued.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 600;

const DraftForm = ({ draft, version, isUnchangedCopy }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const placeName = useSelector(
    state => draft.taskId && selectOwnTask(state, draft.taskId)?.placeName,
  );
  const answerForm = useAnswerForm(version, draft.values);
  const paging = useFormPages(answerForm, {
    initialPath: Object.keys(draft.fieldErrors ?? {})[0],
    shouldResume: !draft.baseRevisionId,
  });
  const writer = useDraftWriter(draft, answerForm);
  const leaveSheet = useSaveOnLeave({
    answerForm,
    writer,
    draftId: draft.id,
    isUnchangedCopy,
  });
  useReloadOnFocus(writer, draft.id);
  const overviewSheet = useSheet();

  const [saveAndClose] = useAsyncAction(async () => {
    if (writer.getStatus() === 'empty') {
      showToast(t('formFill.nothingToSave'), { tone: 'warning' });
    } else if (await writer.saveNow()) {
      showToast(t('formFill.draftSaved'));
      navigation.dispatch(resetToMySubmissions({ tab: 'draft' }));
    }
  });

  const [submitAndClose, isSubmitting] = useAsyncAction(async () => {
    Keyboard.dismiss();
    await writer.submitNow();
    await waitWithTimeout(
      dispatch(sendDueRecords()),
      ACKNOWLEDGEMENT_TIMEOUT_MS,
    );
    showToast(
      isOnline ? t('formFill.submitted') : t('formFill.submittedOffline'),
    );
    if (navigation.isFocused()) {
      navigation.dispatch(
        resetToMySubmissions({ tab: 'queued', trackedId: draft.id }),
      );
    }
  });

  return (
    <SaveStatusScreen
      writer={writer}
      title={placeName ? formatPair(placeName, version.name) : version.name}
      action={{
        icon: 'format-list-checks',
        label: t('formFill.overview'),
        onPress: overviewSheet.open,
      }}
    >
      <OfflineBanner message={t('formFill.offline')} />
      <Column fill style={isSubmitting && styles.locked}>
        <FormPage
          answerForm={answerForm}
          paging={paging}
          submissionId={draft.id}
          taskId={draft.taskId}
          saveNow={writer.saveNow}
          rejectionCodes={draft.fieldErrors}
        />
      </Column>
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
    </SaveStatusScreen>
  );
};

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});

export default DraftForm;
