import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Notice from '../../../components/Notice';
import { isTaskStatusChange } from '../../../domain/tasks/status';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { discardRecord } from '../../../sync/submissionChanges';

/** Says why the server refused `record`, a task's submission or status change. */
const RejectionNotice = ({ record }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [discardChange] = useAsyncAction(() =>
    dispatch(discardRecord(record.id)),
  );

  return (
    record?.failureKind === 'rejected' && (
      <Notice
        tone="error"
        message={getErrorMessage(record.errorCode)}
        action={
          isTaskStatusChange(record) && {
            label: t('tasks.discardChange'),
            onPress: discardChange,
          }
        }
      />
    )
  );
};

export default RejectionNotice;
