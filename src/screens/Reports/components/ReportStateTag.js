import { useTranslation } from 'react-i18next';
import Tag from '../../../components/Tag';
import { getReportState } from '../../../domain/reports';

const APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  running: { icon: 'progress-clock', tone: 'accent' },
  ready: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  removed: { icon: 'eraser', tone: 'textMuted' },
  locked: { icon: 'lock-outline', tone: 'textMuted' },
};

const ReportStateTag = ({ report }) => {
  const { t } = useTranslation();
  const state = getReportState(report);

  return <Tag label={t(`reports.states.${state}`)} {...APPEARANCES[state]} />;
};

export default ReportStateTag;
