import { ROUTES } from '../../navigation/routes';
import TaskDetailScreen from './TaskDetailScreen';
import TaskEditorScreen from './TaskEditorScreen';
import TasksScreen from './TasksScreen';

export default {
  [ROUTES.taskDetail]: TaskDetailScreen,
  [ROUTES.taskEditor]: TaskEditorScreen,
  [ROUTES.tasks]: TasksScreen,
};
