import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ChoiceButtons from '../../../../components/inputs/ChoiceButtons';
import FormChoiceInput from '../../../../components/inputs/FormChoiceInput';
import FormTextInput from '../../../../components/inputs/FormTextInput';
import {
  MAX_TITLE_LENGTH,
  needsTargetRate,
  parseTarget,
  PERIODS,
} from '../../../../domain/widgets';

const TARGET_DAYS = [1, 7, 30];
const TARGET_DIRECTIONS = ['atLeast', 'atMost'];
// The iOS number pads have no minus key.
const TARGET_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const TargetInputs = () => {
  const { t } = useTranslation();
  const input = useWatch();
  const hasTarget = input.target.trim() !== '';

  const validateTarget = text => {
    const { errorCode } = parseTarget(text);
    return !errorCode || t(`answerErrors.${errorCode}`);
  };

  return (
    <>
      <FormTextInput
        name="target"
        label={t('dashboards.editor.target')}
        placeholder={t('dashboards.editor.optional')}
        hint={
          input.chart !== 'number' &&
          t(`dashboards.editor.targetHints.${input.groupBy}`)
        }
        keyboardType={TARGET_KEYBOARD_TYPE}
        enterKeyHint="done"
        validate={validateTarget}
      />
      {hasTarget && (
        <FormChoiceInput
          name="targetDirection"
          Input={ChoiceButtons}
          label={t('dashboards.editor.targetDirection')}
          options={TARGET_DIRECTIONS.map(id => ({
            id,
            label: t(`dashboards.editor.targetDirections.${id}`),
          }))}
        />
      )}
      {hasTarget && needsTargetRate(input) && (
        <FormChoiceInput
          name="targetDays"
          label={t('dashboards.editor.targetDays')}
          hint={t('dashboards.editor.targetDaysHint')}
          options={TARGET_DAYS.map(id => ({
            id,
            label: t(`dashboards.editor.targetDaysOptions.${id}`),
          }))}
        />
      )}
    </>
  );
};

const DisplayInputs = ({ suggestedTitle }) => {
  const { t } = useTranslation();
  const chart = useWatch({ name: 'chart' });

  return (
    <>
      <FormTextInput
        name="title"
        label={t('dashboards.editor.title')}
        placeholder={suggestedTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <FormChoiceInput
        name="period"
        label={t('dashboards.editor.period')}
        options={[
          { id: null, label: t('dashboards.editor.dashboardPeriod') },
          ...PERIODS.map(id => ({ id, label: t(`dashboards.periods.${id}`) })),
        ]}
      />
      {chart !== 'pie' && <TargetInputs />}
    </>
  );
};

export default DisplayInputs;
