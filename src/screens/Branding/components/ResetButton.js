import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { showToast } from '../../../components/Toast';

/** Sets the form's inputs to `defaultValues`, then shows `message` with an Undo action. */
const ResetButton = ({ label, message, defaultValues }) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  const applyValues = values =>
    Object.keys(defaultValues).forEach(name =>
      setValue(name, values[name], { shouldValidate: true }),
    );

  const resetValues = () => {
    const previousValues = getValues();
    applyValues(defaultValues);
    showToast(message, {
      action: {
        label: t('common.undo'),
        onPress: () => applyValues(previousValues),
      },
    });
  };

  return (
    <Button variant="link" icon="restore" label={label} onPress={resetValues} />
  );
};

export default ResetButton;
