import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/sheets/Sheet';
import { getContent } from '../../../domain/formEditor/content';
import { MAX_NAME_LENGTH } from '../../../domain/formEditor/limits';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { createTemplate } from '../../../sync/templateEditing';
import { formatCopyName } from '../descriptions';
import TemplateOutline from './TemplateOutline';
import TextSetting from './TextSetting';

export const buildCopyContent = template => ({
  ...getContent(template),
  name: formatCopyName(template.name, MAX_NAME_LENGTH),
});

const OpenSheet = ({ sheet, onCreated }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const content = sheet.payload;
  const [name, setName] = useState(content.name);
  const [isNameChecked, setIsNameChecked] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isNameMissing = name.trim() === '';

  const [createNamedTemplate, isCreating] = useAsyncAction(
    async () => {
      setIsNameChecked(true);
      setErrorMessage(null);
      if (isNameMissing) {
        return;
      }
      const template = await dispatch(createTemplate({ ...content, name }));
      await sheet.close();
      onCreated(template.id);
    },
    { onError: error => setErrorMessage(getErrorMessage(error.code)) },
  );

  return (
    <Sheet
      sheet={sheet}
      title={t('formEditor.create.title')}
      footer={
        <Button
          label={t('formEditor.create.confirm')}
          isBusy={isCreating}
          onPress={createNamedTemplate}
        />
      }
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <TextSetting
        label={t('formEditor.settings.name')}
        placeholder={t('formEditor.create.placeholder')}
        error={
          isNameChecked &&
          isNameMissing &&
          getErrorMessage('template_name_missing')
        }
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={content.name === ''}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => createNamedTemplate()}
      />
      {content.fields.length > 0 && <TemplateOutline fields={content.fields} />}
    </Sheet>
  );
};

/** Names and creates a template. Open it with the new template's content. */
const NewTemplateSheet = props =>
  props.sheet.isOpen && <OpenSheet {...props} />;

export default NewTemplateSheet;
