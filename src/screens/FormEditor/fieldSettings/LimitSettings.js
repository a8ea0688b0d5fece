import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import { Row } from '../../../components/Layout';
import SectionHeading from '../../../components/SectionHeading';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/formEditor/limits';
import {
  getRangeRules,
  MAX_LENGTH_RULE,
} from '../../../domain/formEditor/numberSettings';
import { getMaxLength } from '../../../domain/forms/fieldRules/text';
import { formatNumber } from '../../../i18n/format';
import TextSetting from '../components/TextSetting';
import useNumberInput from './useNumberInput';

const ITEM_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const STAR_COUNTS = ITEM_COUNTS.slice(1);
const ACCURACIES_METERS = [5, 10, 20, 50, 100, 500];

const LimitCard = ({ children }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('formEditor.limits.title')} />
      <Card gap="lg" padding="lg">
        {children}
      </Card>
    </>
  );
};

const NumberSetting = ({ rule, value, onChange, ...props }) => {
  const { error, inputProps } = useNumberInput({ rule, value, onChange });

  return <TextSetting error={error} {...inputProps} {...props} />;
};

/** Picks the attribute `name` from `values`. Its texts are under `formEditor.limits.<textKey>`. */
const PickedSetting = ({ field, onChange, name, values, textKey }) => {
  const { t } = useTranslation(undefined, {
    keyPrefix: `formEditor.limits.${textKey}`,
  });
  const options = [...new Set([...values, field[name]])].map(count => ({
    id: count,
    label: t('value', { count }),
  }));

  return (
    <LimitCard>
      <LabelledInput label={t('label')} hint={t('hint')}>
        <Select
          label={t('label')}
          options={options}
          value={field[name]}
          onChange={value => onChange({ [name]: value })}
        />
      </LabelledInput>
    </LimitCard>
  );
};

export const CountSettings = props => (
  <PickedSetting
    {...props}
    name="maxCount"
    values={ITEM_COUNTS}
    textKey={props.field.type}
  />
);

export const RatingSettings = props => (
  <PickedSetting {...props} name="max" values={STAR_COUNTS} textKey="rating" />
);

export const AccuracySettings = props => (
  <PickedSetting
    {...props}
    name="targetAccuracyMeters"
    values={ACCURACIES_METERS}
    textKey="accuracy"
  />
);

export const LengthSettings = ({ field, onChange }) => {
  const { t } = useTranslation();

  return (
    <LimitCard>
      <NumberSetting
        label={t('formEditor.limits.maxLength')}
        placeholder={formatNumber(getMaxLength({ type: field.type }))}
        suffix={t('formEditor.limits.characters')}
        rule={MAX_LENGTH_RULE}
        value={field.maxLength}
        onChange={maxLength => onChange({ maxLength })}
      />
    </LimitCard>
  );
};

export const UnitSetting = ({ field, onChange }) => {
  const { t } = useTranslation();

  return (
    <TextSetting
      label={t('formEditor.limits.unit')}
      placeholder={t('formEditor.limits.unitPlaceholder')}
      value={field.unit}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={unit => onChange({ unit })}
    />
  );
};

export const RangeSettings = ({ field, onChange }) => {
  const { t } = useTranslation();
  const rules = getRangeRules(field);

  const getSettingProps = name => ({
    label: t(`formEditor.limits.${name}`),
    placeholder: rules[name].required ? undefined : t('formEditor.limits.none'),
    rule: rules[name],
    value: field[name],
    onChange: value => onChange({ [name]: value }),
  });

  return (
    <LimitCard>
      <Row gap="md" align="flex-start">
        <NumberSetting fill {...getSettingProps('min')} />
        <NumberSetting fill {...getSettingProps('max')} />
      </Row>
      {rules.step && <NumberSetting {...getSettingProps('step')} />}
      <UnitSetting field={field} onChange={onChange} />
    </LimitCard>
  );
};
