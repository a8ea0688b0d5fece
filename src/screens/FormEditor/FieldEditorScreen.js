import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import BottomBar from '../../components/screen/BottomBar';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import useSheet from '../../components/sheets/useSheet';
import { EDITOR_ROUTES, useEditor } from './EditorContext';
import BasicSettings from './fieldSettings/BasicSettings';
import ConditionSettings from './fieldSettings/ConditionSettings';
import FieldMenu from './fieldSettings/FieldMenu';
import ProblemNotice from './fieldSettings/ProblemNotice';
import SwitchSettings from './fieldSettings/SwitchSettings';
import { TYPE_SETTINGS } from './fieldSettings/typeSettings';

// A field that was just added has these until it is set up.
const INITIAL_PROBLEM_CODES = [
  'no_label',
  'option_without_label',
  'invalid_formula',
  'empty_section',
];

/** Every change goes straight into the draft. Route params: `{ fieldId, isNew }`. */
const FieldEditorScreen = ({ navigation, route }) => {
  const { fieldId, isNew } = route.params;
  const { t } = useTranslation();
  const { content, fieldsById, problems, changeField } = useEditor();
  const menuSheet = useSheet();
  const field = fieldsById.get(fieldId);

  // A deleted field's screen stays mounted during its closing transition.
  if (!field) {
    return <Screen title={content.name} />;
  }

  const problemCode = problems[fieldId];
  const isProblemExpected =
    isNew && INITIAL_PROBLEM_CODES.includes(problemCode);
  const TypeSettings = TYPE_SETTINGS[field.type];
  const settingProps = {
    field,
    onChange: changes => changeField(fieldId, changes),
  };

  return (
    <Screen
      title={t('formEditor.field.title', { context: field.type })}
      subtitle={content.name}
      action={{
        icon: 'dots-horizontal',
        label: t('common.moreActions'),
        onPress: menuSheet.open,
      }}
    >
      <ScrollContent key={fieldId}>
        <BasicSettings {...settingProps} isNew={isNew} />
        {TypeSettings && <TypeSettings key={field.type} {...settingProps} />}
        <SwitchSettings {...settingProps} />
        <ConditionSettings {...settingProps} />
      </ScrollContent>
      {problemCode && !isProblemExpected && (
        <ProblemNotice fieldId={fieldId} code={problemCode} />
      )}
      <BottomBar>
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo(EDITOR_ROUTES.form)}
        />
      </BottomBar>
      <FieldMenu sheet={menuSheet} field={field} />
    </Screen>
  );
};

export default FieldEditorScreen;
