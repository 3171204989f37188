import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScrollTarget } from '../../hooks/useScrollTarget';
import { useSku } from '../../hooks/useSku';
import { Hero, LastSynced, Notice, QueryView, Screen } from '../common';
import Breaches from '../evidence/Breaches';
import UnsentPhotosOf from '../photos/UnsentPhotosOf';
import SkuRequests from '../requests/SkuRequests';
import { Callout, IconButton } from '../ui';
import Components from './Components';
import Findings from './Findings';
import ScanActions from './ScanActions';
import SkuSummary from './SkuSummary';
import SkuTabs from './SkuTabs';

/**
 * `componentId` and `initialTab` come from a link, and are scrolled into view. `scanned` is how a
 * scan led here: by `camera`, or `typed`.
 */
const SkuDetail = ({ id, componentId, initialTab, scanned }) => {
  const { t } = useTranslation('portfolio');
  const query = useSku(id);
  const [tab, setTab] = useState(initialTab);
  const tabs = useScrollTarget();
  const linked = useScrollTarget(tabs.scrollRef);
  // The list's row shows at once, and offline, while the rest is on its way.
  const listed = query.entry?.sku;
  const detail = query.data;
  const sku = detail ?? listed;

  if (query.error?.status === 404) {
    return (
      <Screen header={<Hero back title={t('sku.title')} />}>
        <Notice
          icon="package-variant-remove"
          tone="neutral"
          title={t('sku.gone.title')}
          message={t('sku.gone.message')}
        />
        <UnsentPhotosOf skuId={id} />
      </Screen>
    );
  }

  const behind = query.staleness === 'changed';
  const handleAddPhoto = () => {
    setTab('photos');
    tabs.scrollOnReturn();
  };
  const jump = detail && (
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
      footer={scanned && <ScanActions sku={sku} scanned={scanned} onAddPhoto={handleAddPhoto} />}
      scrollRef={tabs.scrollRef}
      onRefresh={query.refetch}
    >
      <LastSynced query={query} />
      {sku && <Breaches sku={behind ? listed : sku} />}
      {sku && <SkuSummary sku={behind ? listed : sku} documents={detail?.documents} />}
      {behind && !query.isFetching && <Callout tone="warning" message={t('sku.behind')} />}
      {detail && (
        <>
          <Findings sku={detail} lapsedSince={query.lapsedSince && !query.isFetching} />
          <Components sku={detail} linkedId={componentId} link={linked} />
          <SkuRequests requests={detail.requests} />
        </>
      )}
      {sku ? (
        // The key lays the tabs out afresh once the detail has pushed them down.
        <View
          key={Boolean(detail)}
          ref={tabs.targetRef}
          onLayout={detail && initialTab ? tabs.scrollOnce : undefined}
        >
          <SkuTabs sku={sku} query={query} chosen={tab} onChoose={setTab} />
        </View>
      ) : (
        <QueryView query={query} rows={2} />
      )}
    </Screen>
  );
};

export default SkuDetail;
