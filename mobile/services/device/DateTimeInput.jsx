import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localeOf } from '@packaging-tracker/rules/languages';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text } from 'react-native';

import { formatsFor } from '../../localization/formats';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Any day serves for a time, as long as the clocks don't change on it.
const toDate = (mode, value) =>
  parseISO(mode === 'date' ? `${value}T12:00` : `2030-01-15T${value}`);

/** The system's picker. `mode` is date (a `value` of YYYY-MM-DD) or time (HH:mm). */
const DateTimeInput = ({ mode, label, value, onChange, style, textStyle }) => {
  const { language } = useTranslation().i18n;
  const picker = {
    mode,
    value: toDate(mode, value),
    // A dismissed picker calls this too.
    onChange: ({ type }, picked) => type === 'set' && onChange(format(picked, PATTERNS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={localeOf(language)}
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start', minHeight: style.minHeight }}
      />
    );
  }

  const shown = mode === 'date' ? formatsFor(language).day(value) : value;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      style={({ pressed }) => [style, pressed && { opacity: 0.8 }]}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      <Text style={textStyle}>{shown}</Text>
    </Pressable>
  );
};

export default DateTimeInput;
