import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChoiceTiles from '../../../components/inputs/ChoiceTiles';
import FormChoiceInput from '../../../components/inputs/FormChoiceInput';
import SectionHeading from '../../../components/SectionHeading';
import { REPORT_FORMATS, REPORT_FREQUENCIES } from '../../../domain/reports';
import { useListReportLayoutsQuery } from '../../../store/endpoints/reports';
import { FORMAT_ICONS } from '../reportDisplay';

const FREQUENCY_ICONS = {
  daily: 'calendar-today',
  weekly: 'calendar-week',
  monthly: 'calendar-month',
};

export const TemplateInput = ({ templates, onChange }) => {
  const { t } = useTranslation();
  const options = templates.map(({ id, name, status }) => ({
    id,
    label: name,
    hint: status === 'archived' && t('reports.request.archived'),
  }));

  return (
    <FormChoiceInput
      name="templateId"
      label={t('reports.request.template')}
      options={options}
      rules={{ onChange }}
    />
  );
};

const FormatInput = () => {
  const { t } = useTranslation();
  const format = useWatch({ name: 'format' });

  return (
    <FormChoiceInput
      name="format"
      label={t('reports.request.format')}
      hint={t(`reports.formatHints.${format}`)}
      options={REPORT_FORMATS.map(id => ({
        id,
        icon: FORMAT_ICONS[id],
        label: t(`reports.formats.${id}`),
      }))}
      Input={ChoiceTiles}
    />
  );
};

export const FrequencyInput = () => {
  const { t } = useTranslation();
  const frequency = useWatch({ name: 'frequency' });

  return (
    <FormChoiceInput
      name="frequency"
      label={t('reports.schedules.frequency')}
      hint={t(`reports.frequencyHints.${frequency}`)}
      options={REPORT_FREQUENCIES.map(id => ({
        id,
        icon: FREQUENCY_ICONS[id],
        label: t(`reports.frequencies.${id}`),
      }))}
      Input={ChoiceTiles}
    />
  );
};

/** Renders nothing for a template without saved layouts. */
const LayoutInput = () => {
  const { t } = useTranslation();
  const templateId = useWatch({ name: 'templateId' });
  const layouts = useListReportLayoutsQuery().data?.items ?? [];
  const options = layouts
    .filter(layout => layout.templateId === templateId)
    .map(({ id, name }) => ({ id, label: name }));

  if (options.length === 0) {
    return null;
  }
  return (
    <FormChoiceInput
      name="layoutId"
      label={t('reports.request.layout')}
      options={[
        { id: null, label: t('reports.request.allColumns') },
        ...options,
      ]}
    />
  );
};

export const FileInputs = () => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('reports.request.file')} />
      <Card gap="lg" padding="lg">
        <FormatInput />
        <LayoutInput />
      </Card>
    </>
  );
};
