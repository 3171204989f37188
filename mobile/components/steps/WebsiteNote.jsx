import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tappable, Text } from '../ui';

const WebsiteNote = ({ step: { onWebsite, websiteUrl } }) => {
  const { t } = useTranslation('steps');
  if (!onWebsite) return null;

  const color = websiteUrl ? 'brand' : 'secondary';
  const note = (
    <Row>
      <Icon name={websiteUrl ? 'open-in-new' : 'monitor'} size={18} color={color} />
      <Text variant={websiteUrl ? 'strong' : 'body'} color={color} style={{ flex: 1 }}>
        {t(websiteUrl ? 'openWebsite' : 'onWebsite')}
      </Text>
    </Row>
  );
  return websiteUrl ? (
    <Tappable role="link" onPress={() => openURL(websiteUrl)} style={{ justifyContent: 'center' }}>
      {note}
    </Tappable>
  ) : (
    note
  );
};

export default WebsiteNote;
