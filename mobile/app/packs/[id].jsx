import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RecordedPack from '../../components/share/RecordedPack';
import MembersOnly from '../../components/share/MembersOnly';

const RecordedPackRoute = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <MembersOnly title={t('pack:title')}>
      <RecordedPack key={id} id={id} />
    </MembersOnly>
  );
};

export default RecordedPackRoute;
