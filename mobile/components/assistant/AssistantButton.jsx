import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

const AssistantButton = () => {
  const { t } = useTranslation('assistant');
  return (
    <IconButton
      variant="hero"
      icon="robot-outline"
      label={t('open')}
      onPress={() => router.push('/assistant')}
    />
  );
};

export default AssistantButton;
