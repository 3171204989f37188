import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openFile, shareFile } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

/** `heading` tells certificates apart where there are several. */
const CertificateCard = ({ certificate, heading }) => {
  const { t } = useTranslation('academy');
  const format = useFormat();
  const { title, score, issuedAt } = certificate;
  const action = (name, icon, act) => (
    <Button
      variant="secondary"
      size="small"
      icon={icon}
      title={t(`certificates.${name}`)}
      label={t(`certificates.${name}Named`, { course: title })}
      style={styles.button}
      onPress={() => act(certificate)}
    />
  );
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="certificate" tone="warning" size={48} round />
        <Column gap={null} grow>
          <Text variant="label">{heading ?? t('certificates.yours')}</Text>
          <Text color="secondary">
            {t('certificates.issued', { date: format.day(issuedAt), score })}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {action('view', 'eye-outline', openFile)}
        {action('share', 'share-variant', shareFile)}
      </Row>
    </Card>
  );
};

export default CertificateCard;
