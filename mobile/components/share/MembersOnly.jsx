import { useTranslation } from 'react-i18next';

import { useMaySeeSharing } from '../../hooks/useSharing';
import { Hero, Notice, Screen } from '../common';

/** Also hides what the device stored before its user became a viewer. */
const MembersOnly = ({ title, children }) => {
  const { t } = useTranslation('pack');
  if (useMaySeeSharing()) return children;
  return (
    <Screen header={<Hero back title={title} />}>
      <Notice icon="lock-outline" tone="neutral" title={t('membersOnly')} />
    </Screen>
  );
};

export default MembersOnly;
