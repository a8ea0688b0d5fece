import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Row } from '../../components/Layout';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useAsyncAction from '../../hooks/useAsyncAction';
import CaptureTile from '../common/CaptureTile';
import useMediaAnswer from '../common/useMediaAnswer';
import useRemovalConfirmation from '../common/useRemovalConfirmation';
import SignaturePad from './SignaturePad';
import SignaturePreview from './SignaturePreview';

const SignatureInput = props => {
  const { t } = useTranslation();
  const answer = useMediaAnswer(props);
  const [isSigning, setIsSigning] = useState(false);
  const { removalSheet, confirmRemoval } = useRemovalConfirmation(
    'signature',
    answer.removeItem,
  );
  const [item] = answer.items;

  const [openPad] = useAsyncAction(async () =>
    setIsSigning(await answer.prepareCapture()),
  );

  const saveSignature = async ({ uri, signerName }) => {
    const signature = {
      ...(await answer.storeFile({ uri, contentType: 'image/png' })),
      signerName,
      captureSource: 'drawing',
      capturedAt: new Date().toISOString(),
    };
    await (item
      ? answer.replaceItem(item, signature)
      : answer.addItem(signature));
  };

  return (
    <>
      {item ? (
        <SignaturePreview item={item}>
          <Button
            variant="link"
            label={t('capture.signature.signAgain')}
            onPress={openPad}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('capture.signature.delete')}
            onPress={() => confirmRemoval(item)}
          />
        </SignaturePreview>
      ) : (
        <Row>
          <CaptureTile
            icon="draw"
            label={t('capture.signature.sign')}
            onPress={openPad}
          />
        </Row>
      )}
      <ConfirmSheet sheet={removalSheet} />
      {isSigning && (
        <SignaturePad
          field={props.field}
          initialName={item?.signerName}
          onSave={saveSignature}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
};

export default SignatureInput;
