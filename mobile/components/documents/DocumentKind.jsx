import { EVIDENCE_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Callout, Card, Column, Text } from '../ui';
import DocumentRow from './DocumentRow';
import { KIND_ICONS } from './kindIcons';
import { useAbsenceText } from './useAbsenceText';

const styles = StyleSheet.create({ fold: { alignSelf: 'flex-start' } });

const DocumentKind = ({ query, kind, shown, older, absence }) => {
  const { t } = useTranslation('documents');
  const absenceText = useAbsenceText();
  const [unfolded, setUnfolded] = useState(false);
  const row = (document) => <DocumentRow key={document.id} query={query} document={document} />;
  const isEmpty = shown.length === 0 && !absence;
  const warns = absence && EVIDENCE_KINDS.includes(kind);
  return (
    <Card testID={`documents-${kind}`} icon={KIND_ICONS[kind]} title={t(`kinds.${kind}`)}>
      {warns && <Callout tone="warning" message={absenceText({ kind, ...absence }, query.data)} />}
      {(isEmpty || (absence && !warns)) && <Text color="secondary">{t('absence.none')}</Text>}
      {shown.length > 0 && <Column gap="sm">{shown.map(row)}</Column>}
      {older.length > 0 && (
        <Column gap="sm">
          <Button
            variant="quiet"
            size="small"
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            title={t('older', { count: older.length })}
            aria-expanded={unfolded}
            style={styles.fold}
            onPress={() => setUnfolded(!unfolded)}
          />
          {unfolded && older.map(row)}
        </Column>
      )}
    </Card>
  );
};

export default DocumentKind;
