import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button, Callout, Card, Column, IconTile, Row, Text } from '../ui';

/** `camera` is `useCameraAccess`'s, and `message` says what the camera is wanted for. */
const CameraProblem = ({ camera: { status, retry }, message }) => {
  const { t } = useTranslation('scanner');
  const [explaining, setExplaining] = useState(false);
  // A page can't open the browser's settings, so there the button shows the way.
  const openSettings = () => (Platform.OS === 'web' ? setExplaining(true) : Linking.openSettings());
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="camera-off-outline" tone="warning" />
        <Column grow>
          <Text variant="subheading">{t(`${status}.title`)}</Text>
        </Column>
      </Row>
      <Text color="secondary">{message}</Text>
      {explaining && <Callout message={t('denied.inBrowser')} />}
      <Row wrap>
        {status === 'denied' && (
          <Button
            variant="secondary"
            size="small"
            icon="cog-outline"
            title={t('denied.settings')}
            onPress={openSettings}
          />
        )}
        <Button variant="quiet" size="small" title={t('retryCamera')} onPress={retry} />
      </Row>
    </Card>
  );
};

export default CameraProblem;
