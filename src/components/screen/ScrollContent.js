import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { Column } from '../Layout';

/** A padded, scrolling column that keeps the focused input above the keyboard. */
const ScrollContent = ({ children, ...props }) => {
  const { AwareScrollView } = useDevice().keyboard;
  const insets = useSafeAreaInsets();

  return (
    <AwareScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    >
      <Column gap="md" padding="lg">
        {children}
      </Column>
    </AwareScrollView>
  );
};

export default ScrollContent;
