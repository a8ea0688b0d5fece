import { useTranslation } from 'react-i18next';
import useAsyncAction from '../../hooks/useAsyncAction';
import Button from '../Button';
import Text from '../Text';
import Sheet from './Sheet';

/** Open it with `{ title, message, confirmLabel, onConfirm }`, and optionally `variant` and `cancelLabel`. */
const ConfirmSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    variant = 'destructive',
    onConfirm,
  } = sheet.payload ?? {};

  const [confirmAction] = useAsyncAction(async () => {
    await sheet.close();
    await onConfirm();
  });

  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={
        <>
          <Button
            variant={variant}
            label={confirmLabel}
            onPress={confirmAction}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.close}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
};

export default ConfirmSheet;
