import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Select } from '../../../components/inputs/Select';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import {
  createRule,
  listOperators,
} from '../../../domain/formEditor/conditionRules';
import { UNARY_OPERATORS } from '../../../domain/forms/definition';
import { makeStyles } from '../../../theme';
import { getFieldLabel, getOperatorName, getTypeName } from '../descriptions';
import { useEditor } from '../EditorContext';
import RuleValueInput from './RuleValueInput';

/** One rule, which reads from top to bottom as "field, comparison, value". */
const RuleCard = ({ rule, number, sources, onChange, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fieldsById } = useEditor();
  const source = fieldsById.get(rule.fieldId);
  const title = t('formEditor.condition.rule', { number });

  const changeOperator = operator =>
    onChange({
      ...rule,
      operator,
      value: UNARY_OPERATORS.includes(operator) ? null : rule.value,
    });

  return (
    <Card role="group" aria-label={title}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="label">{title}</Text>
        <IconButton
          icon="trash-can-outline"
          size={20}
          label={t('formEditor.condition.remove', { number })}
          onPress={onRemove}
        />
      </Row>
      <Column gap="sm" style={styles.inputs}>
        <Select
          label={t('formEditor.condition.source')}
          placeholder={
            source ? getFieldLabel(source) : t('formEditor.field.missing')
          }
          hasError={!sources.includes(source)}
          options={sources.map(field => ({
            id: field.id,
            label: getFieldLabel(field),
            hint: getTypeName(field.type),
          }))}
          value={rule.fieldId}
          onChange={id =>
            id !== rule.fieldId && onChange(createRule(fieldsById.get(id)))
          }
        />
        {source && (
          <Select
            label={t('formEditor.condition.operator')}
            options={listOperators(source).map(id => ({
              id,
              label: getOperatorName(id, source),
            }))}
            value={rule.operator}
            onChange={changeOperator}
          />
        )}
        {source && !UNARY_OPERATORS.includes(rule.operator) && (
          <RuleValueInput
            key={source.id}
            label={t('formEditor.condition.value')}
            source={source}
            value={rule.value}
            onChange={value => onChange({ ...rule, value })}
          />
        )}
      </Column>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
  inputs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

export default RuleCard;
