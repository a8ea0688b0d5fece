import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import InputError from '../../../components/inputs/InputError';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import useHardwareBack from '../../../hooks/useHardwareBack';
import { signInWithCode } from '../../../sync/session';
import useSignInAction from '../hooks/useSignInAction';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import PasskeyButton from './PasskeyButton';
import ResendButton from './ResendButton';
import StepHeading from './StepHeading';

// A component instead of an interpolated value, which Trans would parse as markup.
const EmailAddress = ({ email }) => <Text variant="label">{email}</Text>;

const CodeStep = ({ email, onChangeEmail, onLicenceExpired }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const { signIn, isSigningIn, errorMessage, setErrorMessage } =
    useSignInAction(
      enteredCode => dispatch(signInWithCode({ email, code: enteredCode })),
      onLicenceExpired,
    );
  useHardwareBack(onChangeEmail);

  const submitCode = () =>
    code.length === CODE_LENGTH
      ? signIn(code)
      : setErrorMessage(t('signIn.codeIncomplete'));

  const changeCode = nextCode => {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      signIn(nextCode);
    }
  };

  return (
    <>
      <StepHeading title={t('signIn.codeTitle')}>
        <Trans
          i18nKey="signIn.codeHint"
          components={{ email: <EmailAddress email={email} /> }}
        />
      </StepHeading>
      <Column gap="sm">
        <CodeInput
          value={code}
          hasError={Boolean(errorMessage)}
          onChange={changeCode}
        />
        <InputError message={errorMessage} />
      </Column>
      <Button
        label={t('signIn.submit')}
        isBusy={isSigningIn}
        onPress={submitCode}
      />
      <PasskeyButton email={email} onLicenceExpired={onLicenceExpired} />
      <Row wrap justify="space-between">
        <Button
          variant="link"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
        <ResendButton email={email} onSent={() => changeCode('')} />
      </Row>
    </>
  );
};

export default CodeStep;
