import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { settleApp } from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';
import BrandThemeProvider from '../../theme/BrandThemeProvider';
import { DEFAULT_BRAND } from '../../theme/tokens';
import List from './List';

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

const buildList = (ids, props) => (
  <List
    items={ids.map(id => ({ id }))}
    renderItem={({ id }) => <Text>{id}</Text>}
    {...props}
  />
);

const renderInScreen = async (list, { isFocused = true } = {}) => {
  const { device, store } = await TestPhone.create();
  const navigation = {
    isFocused: () => isFocused,
    addListener: () => () => {},
  };
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <device.SafeAreaProvider>
        <BrandThemeProvider brand={DEFAULT_BRAND} mode="light">
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </BrandThemeProvider>
      </device.SafeAreaProvider>
    </Provider>
  );
  render(list, { wrapper });
  await settleApp();
};

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderInScreen(buildList(['first', 'second']));
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(['first']));

  const event = { nativeEvent: { layout: { width: 390, height: 80 } } };
  expect(() => handleLayout(event)).not.toThrow();
});

test('calls onEndReached when its screen is focused', async () => {
  const onEndReached = jest.fn();

  await renderInScreen(buildList(['first'], { onEndReached }));

  expect(onEndReached).toHaveBeenCalled();
});

test('does not call onEndReached when its screen is unfocused', async () => {
  const onEndReached = jest.fn();

  await renderInScreen(buildList(['first'], { onEndReached }), {
    isFocused: false,
  });

  expect(onEndReached).not.toHaveBeenCalled();
});
