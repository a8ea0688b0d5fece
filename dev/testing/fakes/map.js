import { Pressable, View } from 'react-native';

/** A test pans with `fireEvent(screen.getByTestId('map'), 'regionChange', region)`. */
const MapView = ({ markers, ...props }) => (
  <View testID="map" {...props}>
    {markers.map(({ id, label, content, onPress }) => (
      <Pressable
        key={id}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={() => onPress?.()}
      >
        {content}
      </Pressable>
    ))}
  </View>
);

export const createFakeMap = () => ({
  isAvailable: true,
  MapView,
  openMapsApp: jest.fn(),
});
