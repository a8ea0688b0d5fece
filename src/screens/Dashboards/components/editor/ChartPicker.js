import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceTiles from '../../../../components/inputs/ChoiceTiles';
import { CHART_ICONS } from '../../widgetDisplay';

const ChartPicker = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'chart' });

  return (
    <ChoiceTiles
      label={t('dashboards.editor.chart')}
      options={Object.entries(CHART_ICONS).map(([id, icon]) => ({
        id,
        icon,
        label: t(`dashboards.charts.${id}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default ChartPicker;
