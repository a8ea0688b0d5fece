import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 700;

const useIsWindowShort = () => useWindowDimensions().height <= MAX_SHORT_HEIGHT;

export default useIsWindowShort;
