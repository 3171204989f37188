import { useTranslation } from 'react-i18next';

import { useUnsentPhotos } from '../../hooks/usePhotos';
import { Hero, List, Notice, Screen } from '../common';
import UnsentPhoto from './UnsentPhoto';

const renderPhoto = ({ item }) => <UnsentPhoto key={item.id} photo={item} heading={item.skuCode} />;

const UnsentPhotos = () => {
  const { t } = useTranslation('photos');
  return (
    <Screen scroll={false} header={<Hero back title={t('queue.title')} />}>
      <List
        data={useUnsentPhotos()}
        renderItem={renderPhoto}
        empty={<Notice icon="cloud-check-outline" title={t('queue.empty')} />}
      />
    </Screen>
  );
};

export default UnsentPhotos;
