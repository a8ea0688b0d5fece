import { Pressable, StyleSheet } from 'react-native';
import { findSlot } from '../geometry';

/** Reports a long press between the blocks. Screen readers use the "New task" button instead. */
const SlotSurface = ({ days, dayWidth, onSelectSlot }) => {
  const handleLongPress = ({ nativeEvent: { locationX, locationY } }) => {
    const slot = findSlot({ x: locationX, y: locationY }, days, dayWidth);
    if (slot) {
      onSelectSlot(slot);
    }
  };

  return (
    <Pressable
      testID="timeline-slots"
      accessible={false}
      tabIndex={-1}
      onLongPress={handleLongPress}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default SlotSurface;
