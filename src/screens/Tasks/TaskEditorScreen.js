import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import BottomBar from '../../components/screen/BottomBar';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import SectionHeading from '../../components/SectionHeading';
import ActionListSheet from '../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import { selectIsOnline } from '../../store/connectivitySlice';
import AssigneeInput from './components/AssigneeInput';
import ConcurrentEditNotice from './components/ConcurrentEditNotice';
import DetailInputs from './components/DetailInputs';
import NotesInput from './components/NotesInput';
import ScheduleInputs from './components/ScheduleInputs';
import useTaskForm from './hooks/useTaskForm';
import useTaskSaving from './hooks/useTaskSaving';

/**
 * Route params: `{ task }` edits it and `{ sourceTask }` duplicates it. Otherwise a new task
 * starts from the optional `day`, `startMinute` and `assigneeIds`.
 */
const TaskEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { task } = route.params;
  const isOnline = useSelector(selectIsOnline);
  const form = useTaskForm(route.params);
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    form.hasChanges,
  );
  const { submitForm, isSaving, conflictSheet, scopeSheetProps } =
    useTaskSaving({
      form,
      task,
      onSaved: () => {
        allowLeaving();
        navigation.goBack();
      },
    });

  return (
    <Screen title={task ? t('tasks.editor.editTitle') : t('tasks.new')}>
      <OfflineBanner message={t('tasks.offlinePlanning')} />
      <ScrollContent>
        {task && <ConcurrentEditNotice editedTask={task} />}
        <SectionHeading title={t('tasks.editor.whatAndWhere')} />
        <DetailInputs form={form} />
        <SectionHeading title={t('tasks.editor.whoAndWhen')} />
        <Card gap="lg" padding="lg">
          <AssigneeInput form={form} />
          <ScheduleInputs form={form} task={task} />
        </Card>
        <SectionHeading title={t('tasks.notes')} />
        <NotesInput form={form} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={task ? t('common.save') : t('tasks.editor.create')}
          disabled={!isOnline}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ActionListSheet {...scopeSheetProps} />
      <ConfirmSheet sheet={conflictSheet} />
      <ConfirmSheet sheet={discardSheet} />
    </Screen>
  );
};

export default TaskEditorScreen;
