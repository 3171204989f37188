import { Formik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { openAccountPage } from '../../hooks/useServer';
import { messageOf } from '../../hooks/useServerData';
import { signIn } from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { Button, Callout, Column, IconButton, Text, TextField } from '../ui';

const CredentialsForm = ({ initialEmail }) => {
  const { t } = useTranslation('account');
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

  return (
    <Formik
      initialValues={{ email: initialEmail, password: '' }}
      validationSchema={schema}
      onSubmit={handleSubmit}
    >
      {({ submitForm, isSubmitting, status }) => (
        <Column gap="lg">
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
          <Button
            variant="quiet"
            size="small"
            role="link"
            title={t('signIn.forgot')}
            onPress={() => openAccountPage('forgotPassword')}
          />
          <Text color="secondary" center>
            {t('signIn.noAccount')}
          </Text>
        </Column>
      )}
    </Formik>
  );
};

export default CredentialsForm;
