import { Appearance } from 'react-native';

export default {
  /** Applies system, light or dark to native views, such as date pickers and dialogs. */
  setThemeMode: themeMode =>
    Appearance.setColorScheme(
      themeMode === 'system' ? 'unspecified' : themeMode,
    ),
};
