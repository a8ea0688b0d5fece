import { useMemo } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import FormTextInput from '../../../components/inputs/FormTextInput';
import QueryContent from '../../../components/states/QueryContent';
import {
  buildEditableColumns,
  buildLayoutColumns,
  MAX_LAYOUT_NAME_LENGTH,
} from '../../../domain/reports';
import { sanitizeText } from '../../../domain/text';
import {
  useDeleteReportLayoutMutation,
  useListReportColumnsQuery,
  useSaveReportLayoutMutation,
} from '../../../store/endpoints/reports';
import ColumnList from './ColumnList';
import EditorActions from './EditorActions';
import { TemplateInput } from './ReportInputs';

const LayoutForm = ({ layout, templates }) => {
  const { t } = useTranslation();
  const [saveLayout] = useSaveReportLayoutMutation();
  const [deleteLayout] = useDeleteReportLayoutMutation();
  const form = useForm({
    defaultValues: {
      name: layout?.name ?? '',
      templateId: layout?.templateId ?? templates[0].id,
      editedColumns: null,
    },
  });
  const { field } = useController({
    control: form.control,
    name: 'editedColumns',
    rules: {
      validate: value =>
        !value ||
        value.some(column => column.isSelected) ||
        t('reports.layouts.columnsRequired'),
    },
  });

  const columnsQuery = useListReportColumnsQuery(form.watch('templateId'));
  const templateColumns = columnsQuery.currentData?.items;
  const columns = useMemo(
    () =>
      field.value ??
      buildEditableColumns(templateColumns ?? [], layout?.columns),
    [field.value, templateColumns, layout],
  );

  const saveValues = ({ name, templateId }) =>
    saveLayout({
      id: layout?.id,
      name,
      templateId,
      columns: buildLayoutColumns(columns),
    }).unwrap();

  const header = (
    <Card gap="lg" padding="lg">
      <FormTextInput
        control={form.control}
        name="name"
        label={t('reports.layouts.name')}
        placeholder={t('reports.layouts.namePlaceholder')}
        maxLength={MAX_LAYOUT_NAME_LENGTH}
        validate={name =>
          Boolean(sanitizeText(name)) || t('reports.layouts.nameRequired')
        }
      />
      {!layout && (
        <TemplateInput
          templates={templates}
          onChange={() => field.onChange(null)}
        />
      )}
    </Card>
  );

  return (
    <FormProvider {...form}>
      <QueryContent query={columnsQuery}>
        {() => (
          <>
            <ColumnList
              header={header}
              columns={columns}
              onChange={field.onChange}
            />
            <EditorActions
              textKey="reports.layouts"
              onSave={saveValues}
              onDelete={layout && (() => deleteLayout(layout.id).unwrap())}
            />
          </>
        )}
      </QueryContent>
    </FormProvider>
  );
};

export default LayoutForm;
