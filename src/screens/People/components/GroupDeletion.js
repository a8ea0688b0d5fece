import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { useDeleteGroupMutation } from '../../../store/endpoints/groups';

/** The Delete row, or the reason why the group cannot be deleted. */
const GroupDeletion = ({ group, confirmSheet, onDeleted }) => {
  const { t } = useTranslation();
  const [deleteGroup] = useDeleteGroupMutation();
  const templateNames = group.exclusiveTemplateNames;

  if (templateNames.length > 0) {
    return (
      <Notice
        icon="lock-outline"
        message={t('people.group.inUse', {
          count: templateNames.length,
          names: templateNames.join(', '),
        })}
      />
    );
  }

  const confirmDeletion = () =>
    confirmSheet.open({
      title: t('people.group.deleteTitle', { name: group.name }),
      message: t('people.group.deleteMessage', { count: group.memberCount }),
      confirmLabel: t('people.group.delete'),
      onConfirm: async () => {
        await deleteGroup(group.id).unwrap();
        onDeleted();
      },
    });

  return (
    <Card>
      <ListRow
        icon="trash-can-outline"
        tone="error"
        title={t('people.group.delete')}
        trailing={null}
        onPress={confirmDeletion}
      />
    </Card>
  );
};

export default GroupDeletion;
