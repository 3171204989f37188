import { useWindowDimensions } from 'react-native';

/** The user's text size, where 1 is the default. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const scaleText = (style) => style;
