import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.formEditor]: () => require('./FormEditorNavigator').default,
  [ROUTES.templateList]: () => require('./TemplateListScreen').default,
  [ROUTES.templatePresets]: () => require('./TemplatePresetsScreen').default,
};
