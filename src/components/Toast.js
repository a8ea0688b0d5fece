import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { getErrorMessage } from '../i18n/errorMessages';
import { makeStyles, useTheme } from '../theme';
import Button from './Button';
import IconBadge from './IconBadge';
import { Row } from './Layout';
import Text from './Text';

const ICONS = {
  accent: 'check',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** `tone` is accent, warning or error. `action` is `{ label, onPress }`. */
export const showToast = (message, { tone = 'accent', action } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: 'message',
    visibilityTime:
      action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, action },
  });
};

export const showErrorToast = code =>
  showToast(getErrorMessage(code), { tone: 'error' });

const ToastBody = ({ message, tone, action }) => {
  const styles = useStyles();

  const runAction = () => {
    ToastMessage.hide();
    action.onPress();
  };

  return (
    <Row gap="md" role="status" style={styles.toast}>
      <IconBadge icon={ICONS[tone]} tone={tone} size={32} />
      <Text
        variant="label"
        color="onInverseSurface"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          color="onInverseSurface"
          label={action.label}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </Row>
  );
};

const CONFIG = {
  message: ({ isVisible, props }) => isVisible && <ToastBody {...props} />,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const { sizes, spacing } = useTheme();
  // Above a bottom bar or floating button, so the main action stays reachable.
  const bottomOffset = insets.bottom + sizes.control + spacing.xl + spacing.md;

  return (
    <ToastMessage
      config={CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
};

const useStyles = makeStyles(
  ({ colors, floatingShadow, radii, sizes, spacing }) => ({
    toast: {
      alignSelf: 'stretch',
      minHeight: sizes.header,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: floatingShadow,
    },
    action: {
      paddingStart: spacing.md,
      borderStartWidth: 1,
      borderColor: colors.inputBorder,
    },
    message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  }),
);
