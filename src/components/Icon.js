import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../theme';

/** A decorative Material Design icon. `color` is a key of theme.colors. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default memo(Icon);
