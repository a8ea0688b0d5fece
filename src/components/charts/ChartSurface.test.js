import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import ChartSurface from './ChartSurface';

test('reports a tap in drawing units when large text enlarges the chart', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });
  const onSelect = jest.fn();
  render(
    <ChartSurface height={100} description="Visits" onSelect={onSelect}>
      {() => null}
    </ChartSurface>,
  );
  const surface = screen.getByLabelText('Visits');
  fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(surface, 'responderRelease', {
    nativeEvent: { locationX: 150, locationY: 30 },
  });

  expect(onSelect).toHaveBeenCalledWith({ x: 100, y: 20, width: 200 });
});
