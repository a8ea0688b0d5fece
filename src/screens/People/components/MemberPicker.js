import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/sheets/OptionSheet';
import useSheet from '../../../components/sheets/useSheet';
import { toggleItem } from '../../../domain/lists';
import { selectDirectory } from '../../../store/selectors/directory';

const MAX_NAMED_MEMBERS = 3;

const describeMembers = (members, t) => {
  if (members.length === 0) {
    return t('people.group.chooseMembers');
  }
  const names = members
    .slice(0, MAX_NAMED_MEMBERS)
    .map(member => member.displayName)
    .join(', ');
  const count = members.length - MAX_NAMED_MEMBERS;
  return count > 0 ? t('people.group.namesAndMore', { names, count }) : names;
};

/** Edits a form's `memberIds`. A deactivated user is offered only if in `initialIds`. */
const MemberPicker = ({ control, initialIds }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const directory = useSelector(selectDirectory);
  const { field } = useController({ control, name: 'memberIds' });
  const selectedIds = new Set(field.value);
  const options = directory
    .filter(user => user.active || initialIds.includes(user.id))
    .map(user => ({
      id: user.id,
      label: user.displayName,
      hint: user.active ? undefined : t('people.statuses.deactivated'),
    }));

  return (
    <>
      <ListRow
        icon="account-multiple-outline"
        title={t('people.groups.memberCount', { count: selectedIds.size })}
        subtitle={describeMembers(
          directory.filter(user => selectedIds.has(user.id)),
          t,
        )}
        onPress={sheet.open}
      />
      <OptionSheet
        isMultiple
        sheet={sheet}
        title={t('people.group.members')}
        options={options}
        selectedIds={field.value}
        onSelect={userId => field.onChange(toggleItem(field.value, userId))}
      />
    </>
  );
};

export default MemberPicker;
