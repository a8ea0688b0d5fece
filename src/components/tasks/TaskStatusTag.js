import { useTranslation } from 'react-i18next';
import Tag from '../Tag';
import { TASK_APPEARANCES } from './taskAppearances';

/** `status` is a display status. */
const TaskStatusTag = ({ status }) => {
  const { t } = useTranslation();

  return (
    <Tag label={t(`tasks.status.${status}`)} {...TASK_APPEARANCES[status]} />
  );
};

export default TaskStatusTag;
