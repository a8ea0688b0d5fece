import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import { selectDirectory } from '../../../store/selectors/directory';

const AssigneeList = ({ task }) => {
  const { t } = useTranslation();
  const assignees = useSelector(selectDirectory).filter(user =>
    task.assigneeIds.includes(user.id),
  );

  return (
    <>
      <SectionHeading title={t('tasks.assignees')} />
      <DividedCard>
        {assignees.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} userId={id} />}
            title={displayName}
          />
        ))}
      </DividedCard>
    </>
  );
};

export default AssigneeList;
