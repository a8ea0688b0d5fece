import { View } from 'react-native';

const PlayerView = props => <View testID="video-player" {...props} />;

export const createFakeVideoPlayer = () => ({ PlayerView });
