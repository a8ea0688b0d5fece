import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { MultiSelect } from '../../../components/inputs/Select';
import { selectDirectory } from '../../../store/selectors/directory';

const AssigneeInput = ({ form }) => {
  const { t } = useTranslation();
  const { initialValues, values, errors, changeValues } = form;
  // A deactivated assignee stays listed, so that they can be removed.
  const userOptions = useSelector(selectDirectory)
    .filter(user => user.active || initialValues.assigneeIds.includes(user.id))
    .map(user => ({
      id: user.id,
      label: user.displayName,
      hint: user.active ? null : t('tasks.editor.inactive'),
    }));

  return (
    <LabelledInput
      label={t('tasks.editor.assignees')}
      error={errors.assigneeIds?.message}
    >
      <MultiSelect
        label={t('tasks.editor.assignees')}
        placeholder={t('tasks.editor.choosePeople')}
        icon="account-multiple-outline"
        options={userOptions}
        hasError={Boolean(errors.assigneeIds)}
        value={values.assigneeIds}
        onChange={assigneeIds => changeValues({ assigneeIds })}
      />
    </LabelledInput>
  );
};

export default AssigneeInput;
