import { useTranslation } from 'react-i18next';

import Packs from '../../components/share/Packs';
import MembersOnly from '../../components/share/MembersOnly';

const PacksRoute = () => {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('pack:records.title')}>
      <Packs />
    </MembersOnly>
  );
};

export default PacksRoute;
