import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';

import { Button, Column, Dialog, TextField } from '../ui';

const PageDialog = ({ visible, pageCount, onChoose, onClose }) => {
  const { t } = useTranslation('viewer');
  const range = t('goTo.range', { pageCount });
  const schema = object({
    page: number()
      .typeError(range)
      .required(range)
      .integer(range)
      .min(1, range)
      .max(pageCount, range),
  });
  const handleSubmit = (values, { resetForm }) => {
    onChoose(schema.cast(values).page);
    onClose();
    resetForm();
  };
  return (
    <Dialog visible={visible} title={t('goTo.title')} onClose={onClose}>
      <Formik initialValues={{ page: '' }} validationSchema={schema} onSubmit={handleSubmit}>
        {({ submitForm }) => (
          <Column>
            <TextField
              name="page"
              label={t('goTo.label')}
              hint={range}
              inputMode="numeric"
              enterKeyHint="go"
              autoFocus
              onSubmitEditing={submitForm}
            />
            <Button title={t('goTo.action')} onPress={submitForm} />
            <Button variant="quiet" title={t('common:cancel')} onPress={onClose} />
          </Column>
        )}
      </Formik>
    </Dialog>
  );
};

export default PageDialog;
