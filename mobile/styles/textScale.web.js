import { StyleSheet } from 'react-native';

import { MAX_TEXT_SCALE } from './theme';

const DEFAULT_FONT_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const useTextScale = () => scale;

/** react-native-web ignores the browser's font size, so it is applied here as a phone would. */
export function scaleText(style, most = MAX_TEXT_SCALE) {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const factor = Math.min(scale, most);
  return [style, { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
