import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openDocument, useShareDocument } from '../../hooks/useDocuments';
import { useOnDevice } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import { Chip, IconButton, Row, Tappable, Text } from '../ui';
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
  const share = useShareDocument(query);
  const onDevice = useOnDevice(document.fileKey);
  const { title, version, issuedOn, language, bytes, component, status } = document;
  const usable = status !== 'withdrawn';
  const Body = usable ? Tappable : View;
  // The card already names the kind, so a document with no title of its own leads with its version.
  const titled = title !== t(`kinds.${document.kind}`);
  const facts = [
    titled && t('version', { version }),
    issuedOn && format.day(issuedOn),
    language?.toUpperCase(),
    format.bytes(bytes),
  ];

  return (
    <Row gap="xs" testID="document" style={styles.row}>
      <Body style={styles.body} {...(usable && { onPress: () => openDocument(document) })}>
        <Text variant="strong">{titled ? title : t('version', { version })}</Text>
        {component ? <Text color="secondary">{t('covers', { component })}</Text> : null}
        <Text color="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        <Row gap="xs" wrap>
          <Standing document={document} query={query} />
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
