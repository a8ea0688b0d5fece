import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

/** An image as large as `containerSize` allows, in a view of exactly its shape. `children` cover it. */
const FittedImage = ({ uri, containerSize, children, ...props }) => {
  const { resolution } = useImageResolution({ uri });

  if (!resolution) {
    return null;
  }
  return (
    <View
      style={fitContainer(resolution.width / resolution.height, containerSize)}
      {...props}
    >
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
};

export default FittedImage;
