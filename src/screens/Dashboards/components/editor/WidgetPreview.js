import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import { Column, Row } from '../../../../components/Layout';
import Text from '../../../../components/Text';
import { isDefinitionComplete } from '../../../../domain/widgets';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { formatPair } from '../../../../i18n/format';
import { usePreviewWidgetQuery } from '../../../../store/endpoints/dashboards';
import { selectDashboardPeriod } from '../../../../store/selectors/dashboards';
import { useTheme } from '../../../../theme';
import { CHART_ICONS } from '../../widgetDisplay';
import WidgetCard from '../WidgetCard';
import WidgetPlaceholder from '../WidgetPlaceholder';

const PreviewContent = ({ query, definition, title }) => {
  const { t } = useTranslation();
  const isComplete = isDefinitionComplete(definition);

  if (query.isError) {
    return (
      <Card>
        <WidgetPlaceholder
          icon="cloud-alert-outline"
          message={getErrorMessage(query.error.code)}
        >
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        </WidgetPlaceholder>
      </Card>
    );
  }
  if (!isComplete || !query.data) {
    return (
      <Card>
        <WidgetPlaceholder
          icon={CHART_ICONS[definition.chart]}
          message={t(
            isComplete
              ? 'common.loading'
              : 'dashboards.editor.previewIncomplete',
          )}
        />
      </Card>
    );
  }
  return (
    <WidgetCard
      widget={{ ...query.data.definition, title }}
      values={query.data.values}
    />
  );
};

const WidgetPreview = ({ definition, title }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const period = useSelector(selectDashboardPeriod);
  const query = usePreviewWidgetQuery(
    { definition, period },
    { skip: !isDefinitionComplete(definition) },
  );
  const label = t('dashboards.editor.preview');

  return (
    <Column role="region" aria-label={label} gap="sm">
      <Row justify="space-between">
        <Column fill>
          <Text variant="caption" color="textMuted">
            {formatPair(
              label,
              t(`dashboards.periods.${definition.period ?? period}`),
            )}
          </Text>
        </Column>
        <ActivityIndicator
          aria-hidden
          animating={query.isFetching}
          color={colors.accent}
        />
      </Row>
      <PreviewContent query={query} definition={definition} title={title} />
    </Column>
  );
};

export default WidgetPreview;
