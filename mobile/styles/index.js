import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { themes } from './theme';

export { scaleText } from './textScale';
export { MAX_TEXT_SCALE, radius, size, space } from './theme';

const systemTheme = () => (Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light);

// One listener for the whole app: in a browser, useColorScheme subscribes again at every render.
export const useTheme = create(systemTheme);
Appearance.addChangeListener(() => useTheme.setState(systemTheme(), true));

/** Turns `theme => rules` into a hook. Each sheet is built once for light and once for dark. */
export const makeStyles = (rules) => {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(rules(theme)));
  };
};
