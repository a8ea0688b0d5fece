import { navigateToSubject } from './notificationRoutes';
import { ROUTES } from './routes';

test('opens the report of a reportFailed notification', () => {
  const action = navigateToSubject({ kind: 'reportFailed', subjectId: 'id' });

  expect(action.payload).toMatchObject({
    name: ROUTES.reports,
    params: { reportId: 'id' },
  });
});
