import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMaySeeSharing } from '../../hooks/useSharing';
import { Menu, MenuRow } from '../ui';

export const choosePackSkus = () =>
  router.navigate({ pathname: '/portfolio', params: { select: 'pack' } });

/** Someone answering an authority looks under Reports first, though a pack starts from the portfolio. */
const SharingMenu = () => {
  const { t } = useTranslation('pack');
  const isMember = useMaySeeSharing();
  return (
    <Menu>
      <MenuRow
        icon="folder-zip-outline"
        title={t('title')}
        subtitle={t('reports:choosePack')}
        onPress={choosePackSkus}
      />
      {isMember && (
        <MenuRow
          icon="history"
          tone="violet"
          title={t('records.title')}
          subtitle={t('records.about')}
          onPress={() => router.push('/packs')}
        />
      )}
      {isMember && (
        <MenuRow
          icon="link-variant"
          tone="info"
          title={t('links:title')}
          subtitle={t('links:about')}
          onPress={() => router.push('/links')}
        />
      )}
    </Menu>
  );
};

export default SharingMenu;
