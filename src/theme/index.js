import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme as useThemeContext } from '@rneui/themed';
import { StyleSheet } from 'react-native';

export const useTheme = () => useThemeContext().theme;

/**
 * Builds the styles once per theme and `tokens`, the hook's arguments, which must have few distinct
 * values. The library's makeStyles builds them for each component instance.
 */
export const makeStyles = buildStyles => {
  const getStyles = weakMapMemoize((theme, ...tokens) =>
    StyleSheet.create(buildStyles(theme, ...tokens)),
  );
  const useStyles = (...tokens) => getStyles(useTheme(), ...tokens);
  return useStyles;
};
