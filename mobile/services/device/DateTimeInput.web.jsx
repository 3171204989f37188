import { unstable_createElement as createElement, useColorScheme } from 'react-native';

/** The browser's own picker. Its `value` is empty while it is only partly filled in. */
const DateTimeInput = ({ mode, label, value, onChange, style, textStyle }) =>
  createElement('input', {
    type: mode,
    'aria-label': label,
    value,
    onChange: (event) => onChange(event.target.value),
    style: [style, textStyle, INPUT, { colorScheme: useColorScheme() }],
  });

const INPUT = { boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'System' };

export default DateTimeInput;
