import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common';
import { Button } from '../ui';

/** For a link to a course, lesson or quiz that doesn't exist or that the user doesn't own. */
const Missing = () => {
  const { t } = useTranslation('academy');
  return (
    <Notice
      icon="lock-outline"
      tone="neutral"
      title={t('missing.title')}
      message={t('missing.message')}
    >
      <Button title={t('missing.action')} onPress={() => router.dismissTo('/academy')} />
    </Notice>
  );
};

export default Missing;
