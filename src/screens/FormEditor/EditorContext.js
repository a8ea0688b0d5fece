import { createContext, useContext } from 'react';
import { ROUTES } from '../../navigation/routes';

/** The screens inside FormEditorNavigator. */
export const EDITOR_ROUTES = {
  form: 'FormOverview',
  field: ROUTES.fieldEditor,
  fieldOrder: 'FieldOrder',
  optionOrder: 'OptionOrder',
};

/** Holds the result of useEditorState. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);
