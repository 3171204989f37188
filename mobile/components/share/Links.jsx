import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNextStep';
import { useLinks } from '../../hooks/useSharing';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import { Text } from '../ui';
import LinkCard from './LinkCard';

const Links = () => {
  const { t } = useTranslation('links');
  const query = useLinks();
  const today = useToday();
  // The device's copy may be older than a link's last day.
  const links = query.data
    ?.map((link) =>
      link.state === 'active' && link.expiresOn < today ? { ...link, state: 'expired' } : link,
    )
    .sort((a, b) => (b.state === 'active') - (a.state === 'active'));
  const header = links?.length > 0 && (
    <>
      <Text color="secondary">{t('onWebsite')}</Text>
      <LastSynced query={query} />
    </>
  );
  const empty = <Notice icon="link-variant" title={t('empty')} message={t('onWebsite')} />;
  return (
    <Screen scroll={false} header={<Hero back title={t('title')} />}>
      <List
        data={links}
        header={header}
        empty={<QueryView query={query} empty={empty} />}
        renderItem={({ item }) => <LinkCard link={item} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default Links;
