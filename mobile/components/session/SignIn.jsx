import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { publisherLinks, useServer } from '../../hooks/useServer';
import { makeStyles } from '../../styles';
import { Hero, Screen } from '../common';
import { Button, Column, Icon, Row, Text } from '../ui';
import CredentialsForm from './CredentialsForm';
import ServerForm from './ServerForm';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  brand: { alignItems: 'center', paddingBottom: space.xl },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.heroGlass },
  centred: { justifyContent: 'center' },
  host: { flexShrink: 1, minWidth: 0 },
  tagline: { maxWidth: 300 },
  form: { alignSelf: 'center', width: '100%', maxWidth: 420, paddingHorizontal: space.xs },
}));

const SignIn = () => {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { host, invitedEmail, canChange } = useServer();
  // The host whose change was asked for. An invitation may replace it while the form is open.
  const [replacing, setReplacing] = useState('');

  const hero = (
    <Hero form="sheet">
      <Column style={styles.brand}>
        <View style={styles.disc}>
          <Icon name="package-variant-closed-check" size={56} color="onHero" />
        </View>
        <Text variant="display" role="heading" color="onHero" center>
          {t('common:appName')}
        </Text>
        <Text variant="lead" color="onHero" center style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </Column>
    </Hero>
  );

  return (
    <Screen header={hero} scrollHeader>
      <Column gap="lg" style={styles.form}>
        {host === '' || host === replacing ? (
          <ServerForm host={host} onDone={() => setReplacing('')} />
        ) : (
          <>
            <Row wrap gap="xs" style={styles.centred}>
              <Text color="secondary" center style={styles.host}>
                {t('server.current', { host })}
              </Text>
              {canChange && (
                <Button
                  variant="quiet"
                  size="small"
                  title={t('server.change')}
                  onPress={() => setReplacing(host)}
                />
              )}
            </Row>
            <CredentialsForm key={host + invitedEmail} initialEmail={invitedEmail} />
          </>
        )}
        <Row wrap style={styles.centred}>
          {publisherLinks.map(({ name, open }) => (
            <Button
              key={name}
              variant="quiet"
              size="small"
              role="link"
              title={t(`links.${name}`)}
              onPress={open}
            />
          ))}
        </Row>
      </Column>
    </Screen>
  );
};

export default SignIn;
