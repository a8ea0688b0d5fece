import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { formatTimestamp } from '../../../i18n/format';
import { formatDayRange } from '../../../i18n/formatDays';
import { formatReportContent } from '../reportDisplay';

const ReportFacts = ({ report }) => {
  const { t } = useTranslation();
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
        <Row key={label} gap="md" padding="md" align="flex-start">
          <Text color="textMuted">{label}</Text>
          <Column fill>
            <Text align="right">{value}</Text>
          </Column>
        </Row>
      ))}
    </DividedCard>
  );
};

export default ReportFacts;
