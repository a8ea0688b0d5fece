import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { MultiSelect } from '../../../components/inputs/Select';
import TextInput from '../../../components/inputs/TextInput';
import { MAX_TITLE_LENGTH } from '../../../domain/tasks/taskForm';
import { selectDirectory } from '../../../store/selectors/directory';

const AssignmentInputs = ({ form }) => {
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
    <Card gap="lg" padding="lg">
      <LabelledInput
        label={t('tasks.editor.title')}
        error={errors.title?.message}
      >
        <TextInput
          label={t('tasks.editor.title')}
          placeholder={t('tasks.editor.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          hasError={Boolean(errors.title)}
          value={values.title}
          onChangeText={title => changeValues({ title })}
        />
      </LabelledInput>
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
    </Card>
  );
};

export default AssignmentInputs;
