import { useTranslation } from 'react-i18next';

import { describeChange, documentName, flawText, kindName } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { Card, Chip, Column, Text } from '../ui';
import Remark from './Remark';

const SentDocument = ({ document }) => {
  const { t } = useTranslation('pack');
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text>{documentName(document)}</Text>
      <Text variant="caption" color="secondary" selectable>
        {`SHA-256 ${document.sha256.replace(/.{16}(?!$)/g, '$& ')}`}
      </Text>
      {document.erasedAt ? (
        <Chip
          tone="warning"
          icon="eraser"
          label={t('records.erased', { date: format.day(document.erasedAt) })}
        />
      ) : null}
    </Column>
  );
};

const RecordedSku = ({ name, code, documents, flaws, changes }) => {
  const { t } = useTranslation('pack');
  return (
    <Card title={name} subtitle={code}>
      {changes.length > 0 && (
        <Remark title={t('records.since')} message={changes.map(describeChange).join('\n')} />
      )}
      {documents.map((document) => (
        <SentDocument key={document.path} document={document} />
      ))}
      {flaws.map((flaw) => (
        <Text key={flaw.kind + flaw.reason} color="secondary">
          {t('records.said', { flaw: `${kindName(flaw.kind)}: ${flawText(flaw)}` })}
        </Text>
      ))}
    </Card>
  );
};

export default RecordedSku;
