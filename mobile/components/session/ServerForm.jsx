import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { chooseServer, serverAddressIn } from '../../hooks/useServer';
import { messageOf } from '../../hooks/useServerData';
import { Button, Callout, Column, TextField } from '../ui';

/** Asks for the company's server. `host` is the present one, if there is one. */
const ServerForm = ({ host, onDone }) => {
  const { t } = useTranslation('account');
  const schema = object({
    address: string().test('address', t('server.invalid'), (text = '') =>
      Boolean(serverAddressIn(text)),
    ),
  });

  const handleSubmit = async ({ address }, { setStatus }) => {
    setStatus(null);
    await chooseServer(serverAddressIn(address)).then(onDone, (error) =>
      setStatus(messageOf(error)),
    );
  };

  return (
    <Formik initialValues={{ address: host }} validationSchema={schema} onSubmit={handleSubmit}>
      {({ submitForm, isSubmitting, status }) => (
        <Column gap="lg">
          <TextField
            name="address"
            label={t('server.address')}
            hint={t('server.hint')}
            icon="server"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => isSubmitting || submitForm()}
          />
          {status ? <Callout tone="danger" message={status} /> : null}
          <Button title={t('server.continue')} busy={isSubmitting} onPress={submitForm} />
          {host ? <Button variant="quiet" title={t('common:cancel')} onPress={onDone} /> : null}
        </Column>
      )}
    </Formik>
  );
};

export default ServerForm;
