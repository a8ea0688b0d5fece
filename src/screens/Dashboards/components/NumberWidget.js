import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import ProgressBar from '../../../components/ProgressBar';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { isTargetMet } from '../../../domain/widgets';
import { formatFigure } from '../../../i18n/chartFormat';
import { preventLineBreaks } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { formatTarget } from '../widgetDisplay';

const TargetStatus = ({ widget, values }) => {
  const { t } = useTranslation();
  const { targetDirection } = widget;
  const isMet = isTargetMet(values, targetDirection);
  const status = t(
    `dashboards.targets.${targetDirection}.${isMet ? 'met' : 'missed'}`,
  );

  if (!isMet && targetDirection === 'atLeast' && values.target > 0) {
    return (
      <ProgressBar label={status} progress={values.value / values.target} />
    );
  }
  return (
    <Row>
      <Tag
        label={status}
        icon={isMet ? 'check' : 'alert-outline'}
        tone={isMet ? 'success' : 'error'}
      />
    </Row>
  );
};

const Figure = ({ widget, values }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAvailable, value, unit, target } = values;
  const isPercentage = unit === '%';

  if (value === null) {
    return (
      <Text color="textMuted">
        {t(isAvailable ? 'dashboards.noData' : 'dashboards.unavailable')}
      </Text>
    );
  }
  return (
    <Column gap="xs" justify="space-between" style={styles.values}>
      <Row wrap align="baseline" style={styles.figure}>
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {formatFigure(value)}
          {isPercentage && unit}
        </Text>
        {Boolean(unit) && !isPercentage && (
          <Text variant="label" color="textMuted">
            {unit}
          </Text>
        )}
      </Row>
      {target !== null && (
        <Column gap="xs">
          <TargetStatus widget={widget} values={values} />
          <Text variant="caption" color="textMuted">
            {formatTarget(widget, values)}
          </Text>
        </Column>
      )}
    </Column>
  );
};

const NumberWidget = ({ widget, values, onOpenActions, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const Container = onOpenActions ? Touchable : View;

  return (
    <Card style={style}>
      <Container onPress={onOpenActions} style={styles.content}>
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {widget.period
            ? t('dashboards.titleWithPeriod', {
                title: widget.title,
                period: preventLineBreaks(
                  t(`dashboards.periods.${widget.period}`),
                ),
              })
            : widget.title}
        </Text>
        <Figure widget={widget} values={values} />
      </Container>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  // The targets of two cards in a row line up at the bottom.
  values: { flexGrow: 1 },
  figure: { columnGap: spacing.xs },
  content: { flexGrow: 1, gap: 2, padding: spacing.lg },
}));

export default NumberWidget;
