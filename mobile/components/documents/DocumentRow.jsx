import { goesByLanguage } from '@packaging-tracker/rules/documents/translations';
import { documentStanding } from '@packaging-tracker/rules/evidence/standing';
import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openDocument, useShareDocument } from '../../hooks/useDocuments';
import { useOnDevice } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { makeStyles } from '../../styles';
import LapseChip from '../evidence/LapseChip';
import { Chip, IconButton, Row, Tappable, Text } from '../ui';
import DocumentTerms, { lastDayOf } from './DocumentTerms';
import Standing from './Standing';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  body: { flex: 1, gap: space.xs, padding: space.md, paddingRight: 0 },
}));

const DocumentRow = ({ query, document }) => {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const share = useShareDocument(query);
  const onDevice = useOnDevice(document.fileKey);
  const { title, version, issuedOn, language, bytes, status } = document;
  const sku = query.data;
  const usable = status !== 'withdrawn';
  const Body = usable ? Tappable : View;
  // The card already names the kind, so a document with no title of its own leads with its version.
  const titled = title !== t(`kinds.${document.kind}`);
  const byLanguage = goesByLanguage(document, sku.documents);
  const edition = byLanguage
    ? (LANGUAGE_NAMES[language] ?? language.toUpperCase())
    : t('version', { version });
  const facts = [
    titled && edition,
    issuedOn && format.day(issuedOn),
    !byLanguage && language?.toUpperCase(),
    format.bytes(bytes),
  ];

  return (
    <Row gap="xs" testID="document" style={styles.row}>
      <Body style={styles.body} {...(usable && { onPress: () => openDocument(document) })}>
        <Text variant="strong">{titled ? title : edition}</Text>
        <Text color="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        <DocumentTerms document={document} sku={sku} today={today} />
        <Row gap="xs" wrap>
          <Standing document={document} query={query} />
          {documentStanding(document, sku, today) === 'current' && (
            <LapseChip lastDay={lastDayOf(document, sku)} today={today} />
          )}
          {usable && (
            <Chip
              tone={onDevice ? 'info' : 'neutral'}
              icon={onDevice ? 'cellphone-check' : 'cloud-outline'}
              label={t(onDevice ? 'onDevice' : 'notOnDevice')}
            />
          )}
        </Row>
      </Body>
      {usable && (
        <IconButton
          icon="share-variant-outline"
          label={t('share', { title, version })}
          onPress={() => share(document)}
        />
      )}
    </Row>
  );
};

export default DocumentRow;
