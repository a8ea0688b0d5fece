import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import TextInput from '../../../components/inputs/TextInput';
import {
  buildTemplateValues,
  MAX_TITLE_LENGTH,
} from '../../../domain/tasks/taskForm';
import { selectTemplates } from '../../../store/selectors/templates';
import PlaceInput from './PlaceInput';

// The task's own template stays listed after it is archived, so that the input can name it.

const listTemplateOptions = (templates, initialId, t) => [
  { id: null, label: t('tasks.editor.noForm') },
  ...templates
    .filter(({ id, status }) => status === 'published' || id === initialId)
    .map(({ id, name }) => ({ id, label: name })),
];

const DetailInputs = ({ form }) => {
  const { t } = useTranslation();
  const { initialValues, values, errors, changeValues } = form;
  const templates = useSelector(selectTemplates);

  return (
    <Card gap="lg" padding="lg">
      <LabelledInput
        label={t('tasks.editor.title')}
        error={errors.title?.message}
      >
        <TextInput
          label={t('tasks.editor.title')}
          placeholder={t('tasks.editor.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          hasError={Boolean(errors.title)}
          value={values.title}
          onChangeText={title => changeValues({ title })}
        />
      </LabelledInput>
      <LabelledInput
        label={t('tasks.form')}
        hint={values.templateId && t('tasks.editor.formHint')}
        error={errors.templateId?.message}
      >
        <Select
          label={t('tasks.form')}
          icon="clipboard-text-outline"
          options={listTemplateOptions(templates, initialValues.templateId, t)}
          hasError={Boolean(errors.templateId)}
          value={values.templateId}
          onChange={templateId =>
            changeValues(buildTemplateValues(values, templateId, templates))
          }
        />
      </LabelledInput>
      <PlaceInput form={form} />
    </Card>
  );
};

export default DetailInputs;
