import { screen } from '@testing-library/react-native';
import { buildField } from '../../dev/testing/builders';
import { openForm } from '../../dev/testing/openForm';
import {
  enterText,
  pressElement,
  settleApp,
} from '../../dev/testing/renderApp';

beforeEach(async () => {
  await openForm([buildField('store', 'text')]);
  await enterText('store', 'Mill Lane');
  await settleApp();
});

const queryDraftTag = () =>
  screen.queryByText('1 draft', { includeHiddenElements: true });

test('does not update the screen under a form when the form autosaves', () => {
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  expect(queryDraftTag()).toBeNull();
});

test('updates the screen under a form when the form closes', async () => {
  await pressElement('Back');

  expect(queryDraftTag()).toBeOnTheScreen();
});
