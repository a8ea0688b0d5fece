import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Slider from '../../components/inputs/Slider';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { snapToStep } from '../../domain/forms/fieldRules/numeric';
import formatQuantity from '../common/formatQuantity';

const Input = ({ field, value, onChange }) => {
  const { t } = useTranslation();
  const { label, min, max, step } = field;
  const addSteps = stepCount =>
    onChange(snapToStep((value ?? min) + stepCount * step, field));

  return (
    <Column>
      <Row>
        <Column fill>
          {value === null ? (
            <Text color="textMuted">{t('fields.sliderEmpty')}</Text>
          ) : (
            <Text variant="pageTitle">{formatQuantity(value, field)}</Text>
          )}
        </Column>
        {value !== null && !field.required && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.clearNamed', { name: label })}
            onPress={() => onChange(null)}
          />
        )}
        <IconButton
          icon="minus"
          color="accent"
          label={t('fields.decrease', { name: label })}
          onPress={() => addSteps(-1)}
        />
        <IconButton
          icon="plus"
          color="accent"
          label={t('fields.increase', { name: label })}
          onPress={() => addSteps(1)}
        />
      </Row>
      <Slider
        label={label}
        value={value}
        min={min}
        max={max}
        step={step}
        onChange={onChange}
      />
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {formatQuantity(min, field)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatQuantity(max, field)}
        </Text>
      </Row>
    </Column>
  );
};

export default { icon: 'tune-variant', Input, formatValue: formatQuantity };
