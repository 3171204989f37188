import { useTranslation } from 'react-i18next';

import Links from '../components/share/Links';
import MembersOnly from '../components/share/MembersOnly';

const LinksRoute = () => {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('links:title')}>
      <Links />
    </MembersOnly>
  );
};

export default LinksRoute;
