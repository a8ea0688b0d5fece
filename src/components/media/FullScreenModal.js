import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles } from '../../theme';
import { ToastHost } from '../Toast';

/** Covers the app while it is mounted. A modal is its own window, so it needs its own gesture root and toasts. */
const FullScreenModal = ({ label, onClose, children }) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.root}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));

export default FullScreenModal;
