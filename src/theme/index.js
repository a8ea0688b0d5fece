import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme as useThemeContext } from '@rneui/themed';
import { StyleSheet } from 'react-native';

export const useTheme = () => useThemeContext().theme;

/** Builds the styles once per theme. The library's makeStyles builds them for each component instance. */
export const makeStyles = buildStyles => {
  const getStyles = weakMapMemoize(theme =>
    StyleSheet.create(buildStyles(theme)),
  );
  const useStyles = () => getStyles(useTheme());
  return useStyles;
};
