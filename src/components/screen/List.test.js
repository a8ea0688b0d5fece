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

test('ignores a layout event that arrives after its row was removed', async () => {
  const { device, store } = await TestPhone.create();
  const buildList = ids => (
    <Provider store={store}>
      <device.SafeAreaProvider>
        <BrandThemeProvider brand={DEFAULT_BRAND} mode="light">
          <List
            items={ids.map(id => ({ id }))}
            renderItem={({ id }) => <Text>{id}</Text>}
          />
        </BrandThemeProvider>
      </device.SafeAreaProvider>
    </Provider>
  );
  render(buildList(['first', 'second']));
  await settleApp();
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(['first']));

  const event = { nativeEvent: { layout: { width: 390, height: 80 } } };
  expect(() => handleLayout(event)).not.toThrow();
});
