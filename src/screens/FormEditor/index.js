import { ROUTES } from '../../navigation/routes';
import FormEditorNavigator from './FormEditorNavigator';
import TemplateListScreen from './TemplateListScreen';
import TemplatePresetsScreen from './TemplatePresetsScreen';

export default {
  [ROUTES.formEditor]: FormEditorNavigator,
  [ROUTES.templateList]: TemplateListScreen,
  [ROUTES.templatePresets]: TemplatePresetsScreen,
};
