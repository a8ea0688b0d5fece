import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useSheet from '../../../components/sheets/useSheet';
import { toggleItem } from '../../../domain/lists';
import { canViewTeamTasks } from '../../../domain/tasks/status';
import { formatAssignees } from '../../../i18n/formatTasks';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectDirectory } from '../../../store/selectors/directory';
import { selectDisplayNamesById } from '../../../store/selectors/tasks';
import { selectUser } from '../../../store/sessionSlice';

const EVERYONE = 'everyone';
const MAX_NAMED_USER_COUNT = 2;

/** Whose tasks the calendar shows. An empty `assigneeIds` means everyone's. */
const useAssigneeFilter = () => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const user = useSelector(selectUser);
  const directory = useSelector(selectDirectory);
  const namesById = useSelector(selectDisplayNamesById);
  const [selectedIds, setSelectedIds] = useState([]);
  // Only the user's own tasks are cached.
  const canFilter = useSelector(selectIsOnline) && canViewTeamTasks(user);
  const assigneeIds = useMemo(
    () => (canFilter ? selectedIds : [user.id]),
    [canFilter, selectedIds, user.id],
  );

  const getSummary = () => {
    if (assigneeIds.length === 0) {
      return t('calendar.everyone');
    }
    return assigneeIds.length > MAX_NAMED_USER_COUNT
      ? t('calendar.peopleCount', { count: assigneeIds.length })
      : formatAssignees({ assigneeIds }, namesById);
  };

  return {
    assigneeIds,
    summary: getSummary(),
    headerAction: canFilter && {
      icon:
        selectedIds.length > 0 ? 'account-filter' : 'account-filter-outline',
      label: t('calendar.filter'),
      onPress: sheet.open,
    },
    sheetProps: {
      sheet,
      title: t('calendar.filter'),
      isMultiple: true,
      options: [
        { id: EVERYONE, label: t('calendar.everyone') },
        ...directory
          .filter(({ active }) => active)
          .map(({ id, displayName }) => ({ id, label: displayName })),
      ],
      selectedIds: selectedIds.length > 0 ? selectedIds : [EVERYONE],
      onSelect: id =>
        setSelectedIds(id === EVERYONE ? [] : toggleItem(selectedIds, id)),
    },
  };
};

export default useAssigneeFilter;
