import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import useHasRight from '../../../hooks/useHasRight';

/** Says what the user's rights will leave out of a report. */
const VisibilityNotice = () => {
  const { t } = useTranslation();
  const canViewAll = useHasRight('viewAll');
  const canViewPersonalData = useHasRight('viewPersonalData');

  if (canViewAll && canViewPersonalData) {
    return null;
  }
  return (
    <Notice
      message={t(
        canViewAll
          ? 'reports.request.noPersonalDetails'
          : 'reports.request.ownRecordsOnly',
      )}
    />
  );
};

export default VisibilityNotice;
