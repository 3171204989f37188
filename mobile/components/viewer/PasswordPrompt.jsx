import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Notice } from '../common';
import { Button, Callout, TextField } from '../ui';
import Centered from './Centered';
import OpenElsewhere from './OpenElsewhere';

/** The password is never stored. Android's viewer rejects some right ones, hence the way out. */
const PasswordPrompt = ({ refused, onSubmit }) => {
  const { t } = useTranslation('viewer');
  return (
    <Centered>
      <Formik
        initialValues={{ password: '' }}
        validationSchema={object({ password: string().required(t('password.required')) })}
        onSubmit={({ password }) => onSubmit(password)}
      >
        {({ submitForm }) => (
          <Notice
            icon="file-lock-outline"
            tone="info"
            title={t('password.title')}
            message={t('password.message')}
          >
            {refused && <Callout tone="danger" message={t('password.wrong')} />}
            <TextField
              name="password"
              label={t('password.label')}
              secureTextEntry
              autoCapitalize="none"
              autoComplete="off"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <Button title={t('password.action')} onPress={submitForm} />
            <OpenElsewhere variant="quiet" />
          </Notice>
        )}
      </Formik>
    </Centered>
  );
};

export default PasswordPrompt;
