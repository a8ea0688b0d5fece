import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import QueryContent from '../../components/states/QueryContent';
import { getContent } from '../../domain/formEditor/content';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import { useGetWorkingCopyQuery } from '../../store/endpoints/templates';
import { selectTemplates } from '../../store/selectors/templates';
import { EDITOR_ROUTES, EditorContext } from './EditorContext';
import FieldEditorScreen from './FieldEditorScreen';
import FieldOrderScreen from './FieldOrderScreen';
import FormEditorScreen from './FormEditorScreen';
import useEditorState from './hooks/useEditorState';
import useTemplateDrafts from './hooks/useTemplateDrafts';
import OptionOrderScreen from './OptionOrderScreen';

const Stack = createStackNavigator();

const EditorStack = ({ initialDraft }) => {
  const editor = useEditorState(initialDraft);
  const isMotionReduced = useReducedMotion();
  // Unsaved changes are stored on the phone, so leaving loses them only if that failed.
  const { discardSheet } = useDiscardConfirmation(
    editor.isDirty && editor.hasStorageError,
  );

  return (
    <EditorContext value={editor}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen name={EDITOR_ROUTES.form} component={FormEditorScreen} />
        <Stack.Screen
          name={EDITOR_ROUTES.field}
          component={FieldEditorScreen}
        />
        <Stack.Screen
          name={EDITOR_ROUTES.fieldOrder}
          component={FieldOrderScreen}
        />
        <Stack.Screen
          name={EDITOR_ROUTES.optionOrder}
          component={OptionOrderScreen}
        />
      </Stack.Navigator>
      <ConfirmSheet sheet={discardSheet} />
    </EditorContext>
  );
};

const buildInitialDraft = ({ storedDraft, summary, workingCopy }) => {
  if (!storedDraft) {
    return (
      workingCopy && {
        ...workingCopy,
        content: getContent(workingCopy.template),
      }
    );
  }
  // The template may have been archived or restored since the draft was stored.
  const { status } = summary ?? storedDraft.template;
  return { ...storedDraft, template: { ...storedDraft.template, status } };
};

/** The editor's screens, which share one draft. Route params: `{ templateId }`. */
const FormEditorNavigator = ({ route }) => {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const [initialDraft, setInitialDraft] = useState(null);
  const templates = useSelector(selectTemplates);
  const draftsQuery = useTemplateDrafts();
  const workingCopyQuery = useGetWorkingCopyQuery(templateId, {
    skip: initialDraft !== null,
  });

  if (initialDraft) {
    return <EditorStack initialDraft={initialDraft} />;
  }

  const draft =
    draftsQuery.currentData &&
    buildInitialDraft({
      storedDraft: draftsQuery.currentData[templateId],
      summary: templates.find(({ id }) => id === templateId),
      workingCopy: workingCopyQuery.currentData,
    });
  if (draft) {
    setInitialDraft(draft);
    return null;
  }
  return (
    <Screen title={t('formEditor.list.title')}>
      <QueryContent
        query={draftsQuery.currentData ? workingCopyQuery : draftsQuery}
      />
    </Screen>
  );
};

export default FormEditorNavigator;
