import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import useTask from '../hooks/useTask';

const ConcurrentEditNotice = ({ editedTask }) => {
  const { t } = useTranslation();
  const { task } = useTask(editedTask.id);
  // While the editor closes, the newer version is the user's own.
  const isFocused = useIsFocused();
  const isOutdated =
    Boolean(task) &&
    Date.parse(task.updatedAt) > Date.parse(editedTask.updatedAt);

  return (
    isFocused &&
    isOutdated && (
      <Notice tone="warning" message={t('tasks.editor.changedMeanwhile')} />
    )
  );
};

export default ConcurrentEditNotice;
