import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBottomClearance } from '../../hooks/useLayout';
import { space, useTheme } from '../../styles';
import { IconButton } from '../ui';

export const ASSISTANT_BUTTON_SIZE = 56;

const AssistantButton = () => {
  const { t } = useTranslation('assistant');
  const bottom = useBottomClearance();
  const { shadow } = useTheme();
  const size = { width: ASSISTANT_BUTTON_SIZE, height: ASSISTANT_BUTTON_SIZE };
  return (
    <IconButton
      variant="filled"
      icon="robot-outline"
      label={t('open')}
      onPress={() => router.push('/assistant')}
      style={[size, shadow.floating, { position: 'absolute', right: space.xl, bottom }]}
    />
  );
};

export default AssistantButton;
