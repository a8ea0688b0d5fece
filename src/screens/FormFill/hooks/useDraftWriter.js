import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../components/Toast';
import { saveDraft, submitDraft } from '../../../sync/drafts';
import { addSignOutListener } from '../../../sync/userScope';
import { createDraftWriter } from '../draftWriter';

/** Saves the form after each change, on backgrounding, before sign-out and on unmount. */
const useDraftWriter = (draft, answerForm) => {
  const dispatch = useDispatch();

  const [writer] = useState(() => {
    const { id, templateId, templateVersion, taskId } = draft;
    const getInput = () => ({
      id,
      templateId,
      templateVersion,
      taskId,
      values: answerForm.getRawValues(),
    });

    return createDraftWriter({
      writeDraft: () => dispatch(saveDraft(getInput())),
      writeSubmission: () => dispatch(submitDraft(getInput())),
      initialStatus: draft.status === 'draft' ? 'saved' : 'empty',
      onError: error => showErrorToast(error.code),
    });
  });

  useEffect(() => {
    const unsubscribeFromForm = answerForm.subscribe(writer.handleChange);
    const removeSignOutListener = dispatch(addSignOutListener(writer.saveNow));
    const appStateSubscription = AppState.addEventListener(
      'change',
      writer.saveNow,
    );

    return () => {
      unsubscribeFromForm();
      removeSignOutListener();
      appStateSubscription.remove();
      writer.saveNow();
    };
  }, [answerForm, dispatch, writer]);

  return writer;
};

export default useDraftWriter;
