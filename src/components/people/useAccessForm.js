import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getChangedAttributes } from '../../domain/objects';
import useAsyncAction from '../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import { getErrorMessage } from '../../i18n/errorMessages';
import { refreshNow } from '../../sync/synchronize';
import { showErrorToast, showToast } from '../Toast';

// The inputs whose rules only the server can check in full.
const SERVER_CHECKED_INPUTS = ['email', 'name'];

/**
 * The form of a screen that edits a user or a group. `saveValues({ values, changes })` stores it and
 * resolves to a toast's text. Render `<ConfirmSheet sheet={confirmSheet} />`.
 */
const useAccessForm = ({ defaultValues, saveValues }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues,
  });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    formState.isDirty,
  );

  const closeScreen = message => {
    dispatch(refreshNow());
    showToast(message);
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const submitValues = async values => {
    const changes = getChangedAttributes(formState.defaultValues, values);
    closeScreen(await saveValues({ values, changes }));
  };

  const showError = ({ code, fieldErrors = {} }) => {
    const name = SERVER_CHECKED_INPUTS.find(input => input in fieldErrors);
    if (!name) {
      showErrorToast(code);
      return;
    }
    const isEmailInvalid = name === 'email' && code === 'invalid_request';
    const message = isEmailInvalid
      ? t('answerErrors.invalid_email')
      : getErrorMessage(code);
    setError(name, { message }, { shouldFocus: true });
  };

  const [submitForm, isSaving] = useAsyncAction(handleSubmit(submitValues), {
    onError: showError,
  });

  return {
    control,
    setFocus,
    confirmSheet: discardSheet,
    submitForm,
    isSaving,
    closeScreen,
  };
};

export default useAccessForm;
