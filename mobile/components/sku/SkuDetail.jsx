import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePortfolio } from '../../hooks/usePortfolio';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { useSku } from '../../hooks/useSku';
import { Hero, LastSynced, Notice, QueryView, Screen } from '../common';
import SkuRequests from '../requests/SkuRequests';
import { Callout, IconButton } from '../ui';
import Components from './Components';
import Findings from './Findings';
import SkuSummary from './SkuSummary';
import SkuTabs from './SkuTabs';

/** `componentId` and `initialTab` come from a link, and are scrolled into view. */
const SkuDetail = ({ id, componentId, initialTab }) => {
  const { t } = useTranslation('portfolio');
  const query = useSku(id);
  const tabs = useScrollTarget();
  const linked = useScrollTarget(tabs.scrollRef);
  // The list's row shows at once, and offline, while the rest is on its way.
  const listed = usePortfolio().data?.skus.find((row) => row.id === id);
  const sku = query.data ?? listed;

  if (query.error?.status === 404) {
    return (
      <Screen header={<Hero back title={t('sku.title')} />}>
        <Notice
          icon="package-variant-remove"
          tone="neutral"
          title={t('sku.gone.title')}
          message={t('sku.gone.message')}
        />
      </Screen>
    );
  }

  // Offline, a sync may have brought newer facts than the detail that was stored.
  const behind = listed?.revision > sku?.revision;
  const jump = query.data && (
    <IconButton
      variant="hero"
      icon="file-document-multiple-outline"
      label={t('sku.jumpToFiles')}
      onPress={tabs.scrollToTarget}
    />
  );

  return (
    <Screen
      header={<Hero back title={sku?.name ?? t('sku.title')} subtitle={sku?.code} right={jump} />}
      scrollRef={tabs.scrollRef}
      onRefresh={query.refetch}
    >
      <LastSynced query={query} />
      {sku && <SkuSummary sku={behind ? listed : sku} />}
      {behind && query.error && <Callout tone="warning" message={t('sku.behind')} />}
      <QueryView query={query} rows={2}>
        {(detail) => (
          <>
            <Findings sku={detail} />
            <Components sku={detail} linkedId={componentId} link={linked} />
            <SkuRequests requests={detail.requests} />
            <View ref={tabs.targetRef} onLayout={initialTab ? tabs.scrollOnce : undefined}>
              <SkuTabs sku={detail} initialTab={initialTab} />
            </View>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default SkuDetail;
