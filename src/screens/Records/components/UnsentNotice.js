import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectUnsentRecords } from '../../../store/selectors/dataViews';

/** The number of the template's local changes that the server's list cannot show yet. */
export const useUnsentCount = ({ templateId, status }) =>
  useSelector(state =>
    selectIsOnline(state) && !status
      ? selectUnsentRecords(state).filter(
          record => record.templateId === templateId,
        ).length
      : 0,
  );

const UnsentNotice = ({ count }) => {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      message={t('records.unsent', { count })}
    />
  );
};

export default UnsentNotice;
