import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import showFirstError from '../../../../components/inputs/showFirstError';
import BottomBar from '../../../../components/screen/BottomBar';
import ScrollContent from '../../../../components/screen/ScrollContent';
import SectionHeading from '../../../../components/SectionHeading';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import QueryContent from '../../../../components/states/QueryContent';
import { showToast } from '../../../../components/Toast';
import {
  buildWidgetDefinition,
  buildWidgetInput,
} from '../../../../domain/widgets';
import useAsyncAction from '../../../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../../../hooks/useDiscardConfirmation';
import useTemplateVersion from '../../../../hooks/useTemplateVersion';
import { ROUTES } from '../../../../navigation/routes';
import {
  useCreateWidgetMutation,
  useUpdateWidgetMutation,
} from '../../../../store/endpoints/dashboards';
import { getLatestVersionReference } from '../../../../store/templateVersionsSlice';
import { suggestTitle } from '../../widgetDisplay';
import ChartPicker from './ChartPicker';
import { DataInputs, TemplateInput } from './DataInputs';
import DisplayInputs from './DisplayInputs';
import WidgetPreview from './WidgetPreview';

const WidgetForm = ({ widget, templates }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createWidget] = useCreateWidgetMutation();
  const [updateWidget] = useUpdateWidgetMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildWidgetInput(widget ?? { templateId: templates[0].id }),
  });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    form.formState.isDirty,
  );

  const input = form.watch();
  const definition = buildWidgetDefinition(input);
  const template = templates.find(({ id }) => id === input.templateId);
  const versionQuery = useTemplateVersion(getLatestVersionReference(template));
  const version = versionQuery.currentData;
  const suggestedTitle = version
    ? suggestTitle(definition, version)
    : template.name;
  const title = input.title.trim() || suggestedTitle;

  const saveWidget = async () => {
    const body = { ...definition, title };
    const { id } = await (
      widget ? updateWidget({ ...body, id: widget.id }) : createWidget(body)
    ).unwrap();

    showToast(t('dashboards.editor.saved'));
    allowLeaving();
    navigation.popTo(ROUTES.dashboards, {
      addedWidgetId: widget ? undefined : id,
    });
  };
  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(saveWidget, showFirstError),
  );

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <WidgetPreview definition={definition} title={title} />
        <ChartPicker />
        <SectionHeading title={t('dashboards.editor.dataHeading')} />
        <Card gap="lg" padding="lg">
          <TemplateInput templates={templates} />
          <QueryContent query={versionQuery}>
            {({ fields }) => <DataInputs fields={fields} />}
          </QueryContent>
        </Card>
        <SectionHeading title={t('dashboards.editor.displayHeading')} />
        <Card gap="lg" padding="lg">
          <DisplayInputs suggestedTitle={suggestedTitle} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          label={t(widget ? 'common.save' : 'dashboards.editor.add')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={discardSheet} />
    </FormProvider>
  );
};

export default WidgetForm;
