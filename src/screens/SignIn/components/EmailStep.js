import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';
import Notice from '../../../components/Notice';
import { isEmailAddress } from '../../../domain/forms/fieldRules/text';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { selectSessionErrorCode } from '../../../store/sessionSlice';
import { requestSignInCode } from '../../../sync/session';
import StepHeading from './StepHeading';

const INVALID_EMAIL_CODE = 'invalid_request';

const EmailStep = ({ initialEmail, onCodeSent }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sessionErrorCode = useSelector(selectSessionErrorCode);
  const [text, setText] = useState(initialEmail);
  const [errorCode, setErrorCode] = useState(null);
  const isEmailInvalid = errorCode === INVALID_EMAIL_CODE;
  const hasRequestFailed = Boolean(errorCode) && !isEmailInvalid;

  const [sendCode, isSending] = useAsyncAction(
    async () => {
      const email = text.trim().toLowerCase();
      if (!isEmailAddress(email)) {
        setErrorCode(INVALID_EMAIL_CODE);
        return;
      }
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    },
    { onError: error => setErrorCode(error.code ?? 'unknown') },
  );

  const changeText = nextText => {
    setText(nextText);
    setErrorCode(null);
  };

  return (
    <>
      <StepHeading title={t('signIn.emailTitle')}>
        {t('signIn.emailHint')}
      </StepHeading>
      {sessionErrorCode && (
        <Notice message={getErrorMessage(sessionErrorCode)} />
      )}
      <LabelledInput
        label={t('signIn.emailLabel')}
        error={isEmailInvalid && t('answerErrors.invalid_email')}
      >
        <TextInput
          icon="email-outline"
          label={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={sendCode}
          hasError={isEmailInvalid}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </LabelledInput>
      {hasRequestFailed && (
        <Notice tone="error" message={getErrorMessage(errorCode)} />
      )}
      <Button
        label={hasRequestFailed ? t('common.retry') : t('signIn.sendCode')}
        isBusy={isSending}
        onPress={sendCode}
      />
    </>
  );
};

export default EmailStep;
