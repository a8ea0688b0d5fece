import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that can be tapped: a role, and visible pressed and disabled states. */
const Touchable = ({ style, disabled, role = 'button', ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;
