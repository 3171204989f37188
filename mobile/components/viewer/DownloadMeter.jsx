import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../styles';
import { Column, Meter, Text } from '../ui';

const DownloadMeter = ({ label, received, total }) => {
  const { t } = useTranslation('viewer');
  const { bytes } = useFormat();
  const { colors } = useTheme();
  if (!total) return <ActivityIndicator aria-label={label} color={colors.graphic} />;
  return (
    <Column gap="sm">
      <Meter label={label} value={received / total} />
      <Text variant="caption" color="secondary" center>
        {t('progress', { received: bytes(Math.min(received, total)), total: bytes(total) })}
      </Text>
    </Column>
  );
};

export default DownloadMeter;
