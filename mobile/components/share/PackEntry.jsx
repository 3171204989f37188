import { goesByLanguage } from '@packaging-tracker/rules/documents/translations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { flawText, kindName } from '../../hooks/useEvidencePack';
import DocChip from '../portfolio/DocChip';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';
import Remark from './Remark';

const PackEntry = ({ id, name, code, docState, documents, flaws, silentBreach }) => {
  const { t } = useTranslation('pack');
  const declarations = documents.filter(({ kind }) => kind === 'doc');
  const labelOf = (document) =>
    [
      !goesByLanguage(document, declarations) &&
        t('documents:version', { version: document.version }),
      document.language?.toUpperCase(),
    ]
      .filter(Boolean)
      .join(' · ');
  const isClear = docState === 'issued' && flaws.length === 0 && !silentBreach;
  return (
    <Card onPress={() => router.push(`/sku/${id}`)}>
      <Row>
        <Column gap={null} grow>
          <Text variant="label">{name}</Text>
          <Text color="secondary">{`${code} · ${t('documents', { count: documents.length })}`}</Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Row gap="xs" wrap>
        <DocChip state={docState} />
        {declarations.map((document) => (
          <Chip key={document.id} label={labelOf(document)} />
        ))}
        {isClear && <Chip tone="success" icon="check" label={t('complete')} />}
      </Row>
      {flaws.map((flaw) => (
        <Remark
          key={flaw.kind + flaw.reason}
          title={kindName(flaw.kind)}
          message={flawText(flaw)}
        />
      ))}
      {silentBreach && <Remark message={t('silentBreach')} />}
    </Card>
  );
};

export default PackEntry;
