import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';
import useAsyncAction from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectSessionErrorCode } from '../../store/sessionSlice';
import { startApp } from '../../sync/triggers';
import SignInLayout from './components/SignInLayout';
import StepHeading from './components/StepHeading';

const StartFailedScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorCode = useSelector(selectSessionErrorCode);
  const [retryStart, isStarting] = useAsyncAction(() => dispatch(startApp()));

  return (
    <SignInLayout>
      <IconBadge icon="database-alert-outline" tone="error" size={56} />
      <StepHeading title={t('signIn.startFailed')}>
        {getErrorMessage(errorCode)}
      </StepHeading>
      <Button
        label={t('common.retry')}
        isBusy={isStarting}
        onPress={retryStart}
      />
    </SignInLayout>
  );
};

export default StartFailedScreen;
