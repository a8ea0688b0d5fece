import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import { Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { formatTimestamp } from '../../../i18n/format';
import { formatDayRange } from '../../../i18n/formatDays';
import { makeStyles } from '../../../theme';
import { formatReportContent } from '../reportDisplay';

const ReportFacts = ({ report }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = [
    [t('reports.request.dates'), formatDayRange(report)],
    [t('reports.request.format'), t(`reports.formats.${report.format}`)],
    [t('reports.request.layout'), report.layoutName],
    [t('reports.files.content'), report.fileUrl && formatReportContent(report)],
    [t('reports.files.requested'), formatTimestamp(report.createdAt)],
  ].filter(([, value]) => value);

  return (
    <DividedCard>
      {facts.map(([label, value]) => (
        <Row
          key={label}
          wrap
          padding="md"
          justify="space-between"
          style={styles.row}
        >
          <Text color="textMuted">{label}</Text>
          <Text style={styles.value}>{value}</Text>
        </Row>
      ))}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { columnGap: spacing.md },
  value: { flexShrink: 1 },
}));

export default ReportFacts;
