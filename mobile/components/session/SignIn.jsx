import { Formik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { messageOf } from '../../hooks/useServerData';
import { signIn } from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { makeStyles } from '../../styles';
import { Hero, Screen } from '../common';
import { Button, Callout, Column, Icon, IconButton, Text, TextField } from '../ui';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  brand: { alignItems: 'center', paddingBottom: space.xl },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.heroGlass },
  tagline: { maxWidth: 300 },
  form: { alignSelf: 'center', width: '100%', maxWidth: 420, paddingHorizontal: space.xs },
}));

const SignIn = () => {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const endedByServer = useSessionStore((state) => state.endedByServer);
  const passwordInput = useRef(null);
  const [revealed, setRevealed] = useState(false);

  const schema = object({
    email: string().trim().required(t('signIn.emailRequired')),
    password: string().required(t('signIn.passwordRequired')),
  });

  const handleSubmit = async ({ email, password }, { setStatus }) => {
    setStatus(null);
    await signIn({ email: email.trim(), password }).catch((error) => setStatus(messageOf(error)));
  };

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
      <Formik
        initialValues={{ email: '', password: '' }}
        validationSchema={schema}
        onSubmit={handleSubmit}
      >
        {({ submitForm, isSubmitting, status }) => (
          <Column gap="lg" style={styles.form}>
            {endedByServer && !status && <Callout message={t('signIn.sessionEnded')} />}
            <TextField
              name="email"
              label={t('signIn.email')}
              icon="email-outline"
              inputMode="email"
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              onSubmitEditing={() => passwordInput.current.focus()}
            />
            <TextField
              ref={passwordInput}
              name="password"
              label={t('signIn.password')}
              icon="lock-outline"
              secureTextEntry={!revealed}
              autoComplete="current-password"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={() => isSubmitting || submitForm()}
              right={
                <IconButton
                  icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                  label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
                  onPress={() => setRevealed(!revealed)}
                />
              }
            />
            {status ? <Callout tone="danger" message={status} /> : null}
            <Button title={t('signIn.action')} busy={isSubmitting} onPress={submitForm} />
            <Text color="secondary" center>
              {t('signIn.noAccount')}
            </Text>
          </Column>
        )}
      </Formik>
    </Screen>
  );
};

export default SignIn;
