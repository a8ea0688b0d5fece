import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '../i18n';
import BrandThemeProvider from '../theme/BrandThemeProvider';
import { DEFAULT_BRAND } from '../theme/tokens';
import SortableList from './SortableList';

const [STORE, SHELF, NOTES] = ['Store', 'Shelf', 'Notes'].map(label => ({
  id: label,
  label,
}));

const renderList = onReorder =>
  render(
    <GestureHandlerRootView>
      <BrandThemeProvider brand={DEFAULT_BRAND} mode="light">
        <SortableList
          items={[STORE, SHELF, NOTES]}
          renderItem={(_item, _index, dragHandle) => dragHandle}
          onReorder={onReorder}
        />
      </BrandThemeProvider>
    </GestureHandlerRootView>,
  );

test.each([
  ['moveUp', [SHELF, STORE, NOTES]],
  ['moveDown', [STORE, NOTES, SHELF]],
])('reorders with the accessibility action %s', (actionName, expectedItems) => {
  const onReorder = jest.fn();
  renderList(onReorder);

  fireEvent(screen.getByLabelText('Reorder Shelf'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onReorder).toHaveBeenCalledWith(expectedItems);
});

test('offers no action that moves an item out of the list', () => {
  renderList(jest.fn());

  const getActionNames = label =>
    screen
      .getByLabelText(label)
      .props.accessibilityActions.map(({ name }) => name);

  expect(getActionNames('Reorder Store')).toEqual(['moveDown']);
  expect(getActionNames('Reorder Notes')).toEqual(['moveUp']);
});
