import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useNow from '../../../hooks/useNow';
import { formatDuration } from '../../../i18n/formatDuration';
import { requestSignInCode } from '../../../sync/session';

const RESEND_DELAY_MS = 30000;

const ResendButton = ({ email, onSent }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingMs = sentAt + RESEND_DELAY_MS - useNow(1000);

  const [resendCode, isSending] = useAsyncAction(async () => {
    await dispatch(requestSignInCode(email));
    setSentAt(Date.now());
    showToast(t('signIn.codeResent'));
    onSent();
  });

  if (remainingMs > 0) {
    return (
      <Text color="textMuted">
        {t('signIn.resendIn', { time: formatDuration(remainingMs / 1000) })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t('signIn.resend')}
      isBusy={isSending}
      onPress={resendCode}
    />
  );
};

export default ResendButton;
