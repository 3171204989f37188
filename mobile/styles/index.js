import { StyleSheet, useColorScheme } from 'react-native';

import { themes } from './theme';

export { radius, size, space } from './theme';

export const useTheme = () => (useColorScheme() === 'dark' ? themes.dark : themes.light);

/** Turns `theme => rules` into a hook. Each sheet is built once for light and once for dark. */
export const makeStyles = (rules) => {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(rules(theme)));
  };
};
