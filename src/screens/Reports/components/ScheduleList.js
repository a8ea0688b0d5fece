import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import { formatShortTimestamp } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { useListReportSchedulesQuery } from '../../../store/endpoints/reports';
import { useTheme } from '../../../theme';
import useTemplateName from '../hooks/useTemplateName';
import { FORMAT_ICONS, joinDetails } from '../reportDisplay';
import SavedItemList from './SavedItemList';

const ScheduleCard = ({ schedule, onPress }) => {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const templateName = useTemplateName(schedule.templateId);

  return (
    <Card>
      <ListRow
        icon={FORMAT_ICONS[schedule.format]}
        title={templateName}
        subtitle={joinDetails(
          t(`reports.frequencies.${schedule.frequency}`),
          t(`reports.formats.${schedule.format}`),
        )}
        onPress={onPress}
      >
        <Row style={{ marginTop: spacing.sm }}>
          {schedule.isActive ? (
            <Tag
              tone="accent"
              icon="repeat"
              label={t('reports.schedules.nextRun', {
                time: formatShortTimestamp(schedule.nextRunAt),
              })}
            />
          ) : (
            <Tag icon="pause" label={t('reports.schedules.paused')} />
          )}
        </Row>
      </ListRow>
    </Card>
  );
};

const ScheduleList = () => {
  const navigation = useNavigation();
  const query = useListReportSchedulesQuery();
  const openEditor = schedule =>
    navigation.navigate(ROUTES.reportScheduleEditor, { schedule });

  return (
    <SavedItemList
      query={query}
      textKey="reports.schedules"
      icon="calendar-sync-outline"
      onAdd={openEditor}
      renderItem={schedule => (
        <ScheduleCard
          schedule={schedule}
          onPress={() => openEditor(schedule)}
        />
      )}
    />
  );
};

export default ScheduleList;
