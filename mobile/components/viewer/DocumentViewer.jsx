import { newerVersion, shareWarnings } from '@packaging-tracker/rules/documents/sharing';
import { goesByLanguage } from '@packaging-tracker/rules/documents/translations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShareDocument } from '../../hooks/useDocuments';
import { useToday } from '../../hooks/useNextStep';
import { useSku } from '../../hooks/useSku';
import { Notice, QueryView } from '../common';
import Standing from '../documents/Standing';
import { Button, Callout } from '../ui';
import Viewer from './Viewer';

/** One of a SKU's documents. Its file shows at once, while its standing is checked behind it. */
const DocumentViewer = ({ skuId, documentId }) => {
  const { t } = useTranslation('viewer');
  const query = useSku(skuId, { refetchOnMount: 'always' });
  const share = useShareDocument(query);
  const today = useToday();
  const sku = query.error?.status === 404 ? undefined : query.data;
  const document = sku?.documents.find(({ id }) => id === documentId);
  const newer = document && newerVersion(document, sku.documents);
  const openNewer = newer && (
    <Button
      variant="secondary"
      size="small"
      title={t('openCurrent')}
      onPress={() => router.setParams({ document: newer.id })}
    />
  );

  if (!document || document.status === 'withdrawn') {
    // A link can lead to a document that is newer than the device's copy of the SKU.
    const unknown = !document && (query.isFetching || query.error);
    return (
      <Viewer title={document?.title}>
        <QueryView query={unknown ? { ...query, data: undefined } : query}>
          {() => (
            <Notice
              icon="file-cancel-outline"
              tone="neutral"
              title={t('gone.title')}
              message={t('gone.message')}
            >
              {openNewer}
            </Notice>
          )}
        </QueryView>
      </Viewer>
    );
  }

  const warning = shareWarnings(document, sku, today).find((name) => name !== 'confidential');
  const banner = warning ? (
    <Callout tone={warning === 'expired' ? 'danger' : 'warning'} title={t(`standing.${warning}`)}>
      {openNewer}
    </Callout>
  ) : (
    query.staleness && (
      <Standing document={document} query={query} style={{ alignSelf: 'center' }} />
    )
  );
  return (
    <Viewer
      file={document}
      title={document.title}
      subtitle={
        goesByLanguage(document, sku.documents)
          ? `${sku.code} · ${document.language.toUpperCase()}`
          : t('subtitle', { code: sku.code, version: document.version })
      }
      banner={banner}
      onShare={(how) => share(document, how)}
    />
  );
};

export default DocumentViewer;
