import { useTheme as useThemeContext } from '@rneui/themed';

export { makeStyles } from '@rneui/themed';

export const useTheme = () => useThemeContext().theme;
