import { useTranslation } from 'react-i18next';
import TextInput from '../../../components/inputs/TextInput';
import { MAX_NOTES_LENGTH } from '../../../domain/tasks/taskForm';

const NotesInput = ({ form: { values, changeValues } }) => {
  const { t } = useTranslation();

  return (
    <TextInput
      label={t('tasks.notes')}
      placeholder={t('tasks.editor.notesPlaceholder')}
      multiline
      maxLength={MAX_NOTES_LENGTH}
      value={values.notes}
      onChangeText={notes => changeValues({ notes })}
    />
  );
};

export default NotesInput;
