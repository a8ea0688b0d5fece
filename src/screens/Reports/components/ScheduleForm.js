import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/inputs/SwitchRow';
import ScrollContent from '../../../components/screen/ScrollContent';
import SectionHeading from '../../../components/SectionHeading';
import {
  useDeleteReportScheduleMutation,
  useSaveReportScheduleMutation,
} from '../../../store/endpoints/reports';
import EditorActions from './EditorActions';
import { FileInputs, FrequencyInput, TemplateInput } from './ReportInputs';
import VisibilityNotice from './VisibilityNotice';

const NEW_SCHEDULE = {
  frequency: 'weekly',
  format: 'pdf',
  layoutId: null,
  isActive: true,
};

const ScheduleForm = ({ schedule, templates }) => {
  const { t } = useTranslation();
  const [saveSchedule] = useSaveReportScheduleMutation();
  const [deleteSchedule] = useDeleteReportScheduleMutation();
  const form = useForm({
    defaultValues: schedule ?? { ...NEW_SCHEDULE, templateId: templates[0].id },
  });
  const { field: activeField } = useController({
    control: form.control,
    name: 'isActive',
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <VisibilityNotice />
        {schedule && (
          <Card>
            <SwitchRow
              title={t('reports.schedules.active')}
              subtitle={t('reports.schedules.activeHint')}
              value={activeField.value}
              onChange={activeField.onChange}
            />
          </Card>
        )}
        <SectionHeading title={t('reports.files.content')} />
        <Card gap="lg" padding="lg">
          <TemplateInput
            templates={templates}
            onChange={() => form.setValue('layoutId', null)}
          />
          <FrequencyInput />
        </Card>
        <FileInputs />
      </ScrollContent>
      <EditorActions
        textKey="reports.schedules"
        onSave={values => saveSchedule(values).unwrap()}
        onDelete={schedule && (() => deleteSchedule(schedule.id).unwrap())}
      />
    </FormProvider>
  );
};

export default ScheduleForm;
