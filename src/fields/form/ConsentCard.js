import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import InputError from '../../components/inputs/InputError';
import OptionRow from '../../components/inputs/OptionRow';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { CONSENT_PATH } from '../../domain/forms/consent';
import { makeStyles } from '../../theme';
import { useFormContext } from '../FormContext';
import { useEvaluation } from './useAnswerForm';

const ConsentCard = ({ isChecked }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answerForm } = useFormContext();
  const { field: input } = useController({
    control: answerForm.form.control,
    name: CONSENT_PATH,
  });
  const hasError =
    useEvaluation(answerForm, ({ errors }) => CONSENT_PATH in errors) &&
    isChecked;

  return (
    <Card style={[styles.card, hasError && styles.invalid]}>
      <Row gap="md" align="flex-start">
        <Icon name="shield-account-outline" color="accent" />
        <Column fill>
          <Text>{answerForm.layout.consentNotice}</Text>
        </Column>
      </Row>
      <OptionRow
        isMultiple
        label={t('privacy.consent.agreed')}
        isSelected={Boolean(input.value)}
        onPress={() =>
          input.onChange(input.value ? null : new Date().toISOString())
        }
      />
      <InputError message={hasError && t('privacy.consent.required')} />
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  invalid: {
    paddingBottom: spacing.lg,
    borderColor: colors.error,
    backgroundColor: colors.surface,
  },
}));

export default ConsentCard;
