import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useSheet from '../../../components/sheets/useSheet';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { captureErrorCode } from '../../../sync/expectedErrors';
import { discardRecord } from '../../../sync/submissionChanges';

/** Keeps the screen open until the latest answers and picked files are stored. Returns the sheet that asks if that fails. */
const useSaveOnLeave = ({ answerForm, writer, draftId, isUnchangedCopy }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sheet = useSheet();

  const [saveAndLeave] = useAsyncAction(async action => {
    await answerForm.waitForImports();
    if (await writer.saveNow()) {
      navigation.dispatch(action);
      return;
    }
    sheet.open({
      title: t('formFill.leaveTitle'),
      message: t('formFill.leaveMessage'),
      confirmLabel: t('formFill.leave'),
      onConfirm: () => {
        writer.stopSaving();
        navigation.dispatch(action);
      },
    });
  });

  const handleBeforeRemove = useEffectEvent(event => {
    const { action } = event.data;
    // Submit and Save draft reset the stack. Every other action is a way of going back.
    const isGoingBack = action.type !== 'RESET';

    if (writer.hasUnsavedChanges() || answerForm.hasPendingImports()) {
      event.preventDefault();
      saveAndLeave(action);
    } else if (isGoingBack && isUnchangedCopy && !writer.hasChanges()) {
      captureErrorCode(dispatch(discardRecord(draftId)));
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event =>
        handleBeforeRemove(event),
      ),
    [navigation],
  );

  return sheet;
};

export default useSaveOnLeave;
