import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import { FIELD_TYPES } from '../../../fields/registry';
import { getFieldLabel, getProblemMessage } from '../descriptions';
import { EDITOR_ROUTES, useEditor } from '../EditorContext';

/** Lists the fields that have a problem. Open it with `{ onlyCode }` to list one kind. */
const ProblemSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, problems } = useEditor();
  const onlyCode = sheet.payload?.onlyCode;

  const actions = content.fields
    .filter(({ id }) => (onlyCode ? problems[id] === onlyCode : problems[id]))
    .map(field => ({
      key: field.id,
      icon: FIELD_TYPES[field.type].icon,
      label: getFieldLabel(field),
      hint: getProblemMessage(problems[field.id]),
      isDestructive: true,
      onPress: () =>
        navigation.navigate(EDITOR_ROUTES.field, { fieldId: field.id }),
    }));

  return (
    <ActionListSheet
      sheet={sheet}
      title={t('formEditor.problemCount', { count: actions.length })}
      actions={actions}
    />
  );
};

export default ProblemSheet;
