import { shelveDocuments } from '@packaging-tracker/rules/documents/shelf';
import { useTranslation } from 'react-i18next';

import { openEvidencePack } from '../../hooks/useEvidencePack';
import { useToday } from '../../hooks/useNextStep';
import { QueryView } from '../common';
import KeepSkuRow from '../offline/KeepSkuRow';
import { Callout, Column, Menu, MenuRow } from '../ui';
import DocumentKind from './DocumentKind';

const DocumentsTab = ({ query }) => {
  const { t } = useTranslation('documents');
  const today = useToday();
  const outdated = query.staleness === 'changed' && !query.isFetching;
  return (
    <QueryView query={query} rows={2}>
      {(sku) => (
        <Column>
          {outdated && <Callout tone="warning" message={t('outdated')} />}
          {shelveDocuments(sku, today).map((shelf) => (
            <DocumentKind key={shelf.kind} query={query} {...shelf} />
          ))}
          <Menu>
            <MenuRow
              icon="folder-zip-outline"
              tone="violet"
              title={t('pack:title')}
              subtitle={t('pack:about')}
              onPress={() => openEvidencePack([sku])}
            />
            <KeepSkuRow sku={sku} entry={query.entry} />
          </Menu>
        </Column>
      )}
    </QueryView>
  );
};

export default DocumentsTab;
