import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** Fills its parent and plays the file at `uri` with the platform's controls. */
const PlayerView = ({ uri, onError }) => {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default { PlayerView };
