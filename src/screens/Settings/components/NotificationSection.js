import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import OptionSheet from '../../../components/sheets/OptionSheet';
import useSheet from '../../../components/sheets/useSheet';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useNotificationPermission from '../../../hooks/useNotificationPermission';
import { savePreferences } from '../../../store/preferencesSlice';
import { selectReminderMinutes } from '../../../store/selectors/notifications';

const REMINDER_MINUTES = [0, 5, 15, 30, 60];

const PermissionRow = () => {
  const { t } = useTranslation();
  const { isOff, enableNotifications } = useNotificationPermission();
  const textKey = `notifications.permission.${isOff ? 'off' : 'on'}`;

  return (
    <ListRow
      icon={isOff ? 'bell-off-outline' : 'bell-outline'}
      tone={isOff ? 'warning' : 'accent'}
      title={t(textKey)}
      subtitle={t(`${textKey}Hint`)}
      onPress={enableNotifications}
    />
  );
};

const NotificationSection = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reminderMinutes = useSelector(selectReminderMinutes);
  const reminderSheet = useSheet();
  const [saveReminderMinutes] = useAsyncAction(minutes =>
    dispatch(savePreferences({ reminderMinutes: minutes })),
  );
  const formatMinutes = count => t('notifications.reminder.minutes', { count });

  return (
    <>
      <SectionHeading title={t('notifications.title')} />
      <DividedCard>
        <PermissionRow />
        <ListRow
          icon="alarm"
          title={t('notifications.reminder.title')}
          subtitle={formatMinutes(reminderMinutes)}
          onPress={reminderSheet.open}
        />
      </DividedCard>
      <OptionSheet
        sheet={reminderSheet}
        title={t('notifications.reminder.title')}
        options={REMINDER_MINUTES.map(id => ({ id, label: formatMinutes(id) }))}
        selectedIds={[reminderMinutes]}
        onSelect={saveReminderMinutes}
      />
    </>
  );
};

export default NotificationSection;
