import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceButtons from '../../../../components/inputs/ChoiceButtons';
import FormChoiceInput from '../../../../components/inputs/FormChoiceInput';
import {
  hasScore,
  listGroupings,
  listMeasureFields,
  listOptionFields,
  SCORE_FIELD_ID,
} from '../../../../domain/widgets';

const convertToOption = ({ id, label }) => ({ id, label });

/** A saved widget can use a field that the latest version lacks. It stays selectable. */
const QuestionInput = ({ name, label, options }) => {
  const { t } = useTranslation();
  const fieldId = useWatch({ name });
  const isListed = !fieldId || options.some(({ id }) => id === fieldId);
  const earlierOption = {
    id: fieldId,
    label: t('dashboards.editor.earlierQuestion'),
  };

  return (
    <FormChoiceInput
      name={name}
      label={label}
      options={isListed ? options : [...options, earlierOption]}
      rules={{ required: t('dashboards.editor.chooseQuestion') }}
    />
  );
};

const MetricInputs = ({ fields }) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const metric = useWatch({ name: 'metric' });

  const numberOptions = listMeasureFields(fields).map(convertToOption);
  const scoreOption = {
    id: SCORE_FIELD_ID,
    label: t('dashboards.editor.score'),
  };
  const optionsByMetric = {
    sum: numberOptions,
    avg: hasScore(fields) ? [scoreOption, ...numberOptions] : numberOptions,
  };
  const metrics = ['count', 'sum', 'avg'].filter(
    id => ['count', metric].includes(id) || optionsByMetric[id].length > 0,
  );

  // A score can only be averaged.
  const clearScore = () => {
    if (getValues('fieldId') === SCORE_FIELD_ID) {
      setValue('fieldId', null);
    }
  };

  return (
    <>
      <FormChoiceInput
        name="metric"
        Input={ChoiceButtons}
        label={t('dashboards.editor.metric')}
        hint={metrics.length === 1 && t('dashboards.editor.noMeasures')}
        options={metrics.map(id => ({
          id,
          label: t(`dashboards.metrics.${id}`),
        }))}
        rules={{ onChange: clearScore }}
      />
      {metric !== 'count' && (
        <QuestionInput
          name="fieldId"
          label={t(`dashboards.editor.field.${metric}`)}
          options={optionsByMetric[metric]}
        />
      )}
    </>
  );
};

const GroupingInputs = ({ fields }) => {
  const { t } = useTranslation();
  const groupBy = useWatch({ name: 'groupBy' });
  const groupings = [...new Set([...listGroupings(fields), groupBy])];

  return (
    <>
      <FormChoiceInput
        name="groupBy"
        label={t('dashboards.editor.groupBy')}
        options={groupings.map(id => ({
          id,
          label: t(`dashboards.groupings.${id}`),
        }))}
      />
      {groupBy === 'option' && (
        <QuestionInput
          name="groupFieldId"
          label={t('dashboards.editor.groupField')}
          options={listOptionFields(fields).map(convertToOption)}
        />
      )}
    </>
  );
};

export const TemplateInput = ({ templates }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();

  const clearFields = () => {
    setValue('fieldId', null);
    setValue('groupFieldId', null);
  };

  return (
    <FormChoiceInput
      name="templateId"
      label={t('dashboards.editor.template')}
      options={templates.map(({ id, name }) => ({ id, label: name }))}
      rules={{ onChange: clearFields }}
    />
  );
};

/** `fields` are those of the template's latest version. */
export const DataInputs = ({ fields }) => {
  const chart = useWatch({ name: 'chart' });

  return (
    <>
      <MetricInputs fields={fields} />
      {chart !== 'number' && <GroupingInputs fields={fields} />}
    </>
  );
};
