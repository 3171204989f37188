import { shelveDocuments } from '@packaging-tracker/rules/documents/shelf';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentActions } from '../../hooks/useDocuments';
import { openEvidencePack } from '../../hooks/useEvidencePack';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSku } from '../../hooks/useSku';
import KeepSkuRow from '../offline/KeepSkuRow';
import { Callout, Column, Menu, MenuRow } from '../ui';
import DocumentKind from './DocumentKind';

const DocumentsTab = ({ sku }) => {
  const { t } = useTranslation('documents');
  const query = useSku(sku.id, { refetchOnMount: false });
  const actions = useDocumentActions(query);
  const entries = usePortfolio({ enabled: false }).data?.entries;
  const entry = useMemo(() => entries?.find((other) => other.sku.id === sku.id), [entries, sku.id]);
  const outdated = entry?.sku.revision > sku.revision && !query.isFetching;
  return (
    <Column>
      {outdated && <Callout tone="warning" message={t('outdated')} />}
      {shelveDocuments(sku).map((shelf) => (
        <DocumentKind key={shelf.kind} sku={sku} actions={actions} {...shelf} />
      ))}
      <Menu>
        <MenuRow
          icon="folder-zip-outline"
          tone="violet"
          title={t('pack:title')}
          subtitle={t('pack:about')}
          onPress={() => openEvidencePack([sku])}
        />
        <KeepSkuRow sku={sku} entry={entry} />
      </Menu>
    </Column>
  );
};

export default DocumentsTab;
