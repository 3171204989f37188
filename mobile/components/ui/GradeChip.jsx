import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { size as sizes, useTheme } from '../../styles';
import Text from './Text';

/** The letter is always printed, so that colour is never the only signal. */
const GradeChip = ({ grade, size = sizes.touch }) => {
  const { t } = useTranslation();
  const { grades, tones } = useTheme();
  const { text, fill } = grades[grade] ?? tones.neutral;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`grade.${grade ?? 'none'}`)}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: fill,
        justifyContent: 'center',
      }}
    >
      <Text
        center
        maxFontSizeMultiplier={1}
        style={{ color: text, fontSize: size * 0.42, lineHeight: size * 0.6, fontWeight: '700' }}
      >
        {grade ?? '–'}
      </Text>
    </View>
  );
};

export default memo(GradeChip);
