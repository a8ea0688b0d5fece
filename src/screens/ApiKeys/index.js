import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.apiKeyEditor]: () => require('./ApiKeyEditorScreen').default,
  [ROUTES.apiKeys]: () => require('./ApiKeysScreen').default,
};
