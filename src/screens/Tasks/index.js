import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.taskDetail]: () => require('./TaskDetailScreen').default,
  [ROUTES.taskEditor]: () => require('./TaskEditorScreen').default,
  [ROUTES.tasks]: () => require('./TasksScreen').default,
};
