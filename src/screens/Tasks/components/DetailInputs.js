import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import TextInput from '../../../components/inputs/TextInput';
import { MAX_NOTES_LENGTH } from '../../../domain/tasks/taskForm';
import { selectPlace, selectPlaces } from '../../../store/selectors/places';
import { selectTemplates } from '../../../store/selectors/templates';

// The task's own template or place stays listed after it is archived, so that the input can name it.

const useTemplateOptions = initialId => {
  const { t } = useTranslation();
  const templates = useSelector(selectTemplates).filter(
    ({ id, status }) => status === 'published' || id === initialId,
  );

  return [
    { id: null, label: t('tasks.editor.noForm') },
    ...templates.map(({ id, name }) => ({ id, label: name })),
  ];
};

const usePlaceOptions = initialId => {
  const { t } = useTranslation();
  const places = useSelector(selectPlaces);
  const initialPlace = useSelector(
    state => initialId && selectPlace(state, initialId),
  );

  return useMemo(
    () => [
      { id: null, label: t('tasks.editor.noSite') },
      ...(initialPlace?.isArchived ? [initialPlace, ...places] : places).map(
        ({ id, name, address }) => ({
          id,
          label: name,
          hint: address,
        }),
      ),
    ],
    [t, places, initialPlace],
  );
};

const DetailInputs = ({ form }) => {
  const { t } = useTranslation();
  const { initialValues, values, errors, changeValues } = form;
  const templateOptions = useTemplateOptions(initialValues.templateId);
  const placeOptions = usePlaceOptions(initialValues.placeId);

  return (
    <Card gap="lg" padding="lg">
      <LabelledInput
        label={t('tasks.form')}
        hint={values.templateId && t('tasks.editor.formHint')}
        error={errors.templateId?.message}
      >
        <Select
          label={t('tasks.form')}
          icon="clipboard-text-outline"
          options={templateOptions}
          hasError={Boolean(errors.templateId)}
          value={values.templateId}
          onChange={templateId => changeValues({ templateId })}
        />
      </LabelledInput>
      <LabelledInput
        label={t('tasks.site')}
        hint={placeOptions.length === 1 && t('tasks.editor.noSites')}
        error={errors.placeId?.message}
      >
        <Select
          label={t('tasks.site')}
          icon="map-marker-outline"
          options={placeOptions}
          hasError={Boolean(errors.placeId)}
          value={values.placeId}
          onChange={placeId => changeValues({ placeId })}
        />
      </LabelledInput>
      <LabelledInput label={t('tasks.notes')}>
        <TextInput
          label={t('tasks.notes')}
          multiline
          maxLength={MAX_NOTES_LENGTH}
          value={values.notes}
          onChangeText={notes => changeValues({ notes })}
        />
      </LabelledInput>
    </Card>
  );
};

export default DetailInputs;
