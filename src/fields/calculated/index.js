import { get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { makeStyles } from '../../theme';
import formatQuantity from '../common/formatQuantity';
import { useEvaluation } from '../form/useAnswerForm';
import { useFormContext } from '../FormContext';

const icon = 'calculator-variant-outline';

const Input = ({ field, path }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answerForm } = useFormContext();
  const result = useEvaluation(answerForm, evaluation =>
    get(evaluation.values, path),
  );

  return (
    <Row gap="md" padding="md" aria-live="polite" style={styles.result}>
      <Icon name={icon} color="textMuted" />
      <Column fill>
        {result === undefined ? (
          <Text color="textMuted">{t('fields.calculatedEmpty')}</Text>
        ) : (
          <Text variant="sheetTitle">{formatQuantity(result, field)}</Text>
        )}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  result: {
    minHeight: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));

export default { icon, Input, formatValue: formatQuantity };
