import { REMINDER_LIMITS } from '@packaging-tracker/rules/reminders';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { askPermission } from '../../hooks/usePush';
import { useDeleteReminder, useSaveReminder } from '../../hooks/useReminders';
import { messageOf } from '../../hooks/useServerData';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Hero, Screen } from '../common';
import { goBack, useDiscardGuard } from '../navigation';
import { Button, Callout, TextField } from '../ui';
import { fieldsOf, schemaFor, valuesOf } from './formValues';
import LinkField from './LinkField';
import WhenFields from './WhenFields';

/** Edits `reminder`, or sets a new one without it. */
const ReminderForm = ({ reminder }) => {
  const { t } = useTranslation('reminders');
  const online = useOnline();
  const save = useSaveReminder(reminder);
  const remove = useDeleteReminder();
  const scroller = useRef(null);
  const form = useFormik({
    initialValues: valuesOf(reminder),
    validationSchema: schemaFor(t, reminder),
    onSubmit: (values) => save.mutateAsync(fieldsOf(values, reminder)).then(handleSaved, () => {}),
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  function leave(message) {
    allowLeaving();
    toast.success(message);
    goBack();
  }

  function handleSaved() {
    leave(t('form.saved'));
    askPermission();
  }

  // Every field that can be wrong is at the top.
  function handleSave() {
    scroller.current.scrollTo({ y: 0, animated: false });
    form.submitForm();
  }

  async function handleDelete() {
    const agreed = await confirm({
      title: t('delete.title'),
      message: reminder.title,
      confirmLabel: t('delete.confirm'),
      destructive: true,
    });
    if (agreed) remove.mutate(reminder.id, { onSuccess: () => leave(t('delete.done')) });
  }

  const error = remove.error ?? save.error;
  const footer = (
    <>
      {!online && <Callout tone="warning" message={t('offline')} />}
      {online && error ? <Callout tone="danger" message={messageOf(error)} /> : null}
      <Button
        title={t('form.save')}
        busy={form.isSubmitting}
        disabled={!online}
        onPress={handleSave}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        header={<Hero back title={t(reminder ? 'edit' : 'add')} />}
        footer={footer}
        scrollRef={scroller}
      >
        <TextField name="title" label={t('form.title')} limit={REMINDER_LIMITS.titleLength} />
        <WhenFields />
        <LinkField />
        {reminder && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            title={t('delete.action')}
            busy={remove.isPending}
            disabled={!online}
            onPress={handleDelete}
          />
        )}
      </Screen>
    </FormikProvider>
  );
};

export default ReminderForm;
