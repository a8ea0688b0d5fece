import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { isReportUnfinished } from '../../../domain/reports';
import { formatDayRange } from '../../../i18n/formatDays';
import { makeStyles, useTheme } from '../../../theme';
import useReportFile from '../hooks/useReportFile';
import {
  FORMAT_ICONS,
  formatReportContent,
  joinDetails,
} from '../reportDisplay';
import ReportStateTag from './ReportStateTag';

const ShareButton = ({ report }) => {
  const { t } = useTranslation();
  const { shareReport, isSharing } = useReportFile(report);

  return (
    <IconButton
      icon="export-variant"
      color="accent"
      label={t('reports.files.shareNamed', { name: report.templateName })}
      isBusy={isSharing}
      onPress={shareReport}
    />
  );
};

const ReportCard = ({ report, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <Row style={styles.content}>
        <ListRow
          icon={FORMAT_ICONS[report.format]}
          title={report.templateName}
          subtitle={formatDayRange(report)}
          trailing={null}
          onPress={onPress}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t(`reports.formats.${report.format}`),
              report.fileUrl && formatReportContent(report),
            )}
          </Text>
          <Row wrap gap="xs" aria-live="polite" style={styles.tags}>
            <ReportStateTag report={report} />
            {report.isScheduled && (
              <Tag icon="repeat" label={t('reports.files.automatic')} />
            )}
          </Row>
        </ListRow>
        {/* The key resets the busy state when the list recycles this card. */}
        {report.fileUrl && <ShareButton key={report.id} report={report} />}
        {isReportUnfinished(report) && (
          <ActivityIndicator
            aria-hidden
            color={colors.accent}
            style={styles.indicator}
          />
        )}
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  content: { paddingEnd: spacing.xs },
  row: { flex: 1, paddingEnd: 0 },
  tags: { marginTop: spacing.sm },
  indicator: { marginHorizontal: spacing.md },
}));

export default ReportCard;
