import { ROUTES } from '../../navigation/routes';
import ApiKeyEditorScreen from './ApiKeyEditorScreen';
import ApiKeysScreen from './ApiKeysScreen';

export default {
  [ROUTES.apiKeyEditor]: ApiKeyEditorScreen,
  [ROUTES.apiKeys]: ApiKeysScreen,
};
