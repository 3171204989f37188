import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { useOwedCount, useSendRequest } from '../../hooks/useAsking';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { useSuppliers } from '../../hooks/useSuppliers';
import { confirm } from '../../stores/confirm';
import { toast } from '../../stores/toast';
import { Screen } from '../common';
import { useDiscardGuard } from '../navigation';
import { Button, Callout, Card, Text } from '../ui';
import PartToAsk, { chosenFields } from './PartToAsk';
import { requestRoute } from './RequestCard';
import SupplierField from './SupplierField';
import TermsFields, { NO_TERMS, termsSchema } from './TermsFields';

const schemaFor = (t, part, today, everything) =>
  object({
    supplierId: string().required(t('form.supplierNeeded')),
    ticks: array().test(
      'some',
      t('form.fieldsNeeded'),
      (ticks) => everything || chosenFields(part, ticks).length > 0,
    ),
    ...termsSchema(t, today),
  });

const OpenExisting = ({ id }) => {
  const { t } = useTranslation('requests');
  return (
    <Button
      variant="secondary"
      size="small"
      title={t('form.openExisting')}
      onPress={() => router.push(requestRoute(id))}
    />
  );
};

/** Everything is filled in from `part`, so that one tap sends. */
const AskForm = ({ header, part, supplierId: initialSupplierId }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const sending = useSendRequest();
  const suppliers = useSuppliers();
  const everything = useRef(false);

  const formik = useFormik({
    initialValues: { supplierId: initialSupplierId ?? '', ticks: [], ...NO_TERMS },
    validationSchema: () => schemaFor(t, part, today, everything.current),
    async onSubmit({ ticks, ...values }) {
      if (inReview && !everything.current && !(await confirmAskingAgain())) return;
      // Left as it was, it asks for whatever is owed when it arrives.
      const fields = ticks.length > 0 ? chosenFields(part, ticks) : undefined;
      const subject = everything.current
        ? { everything: true }
        : { componentId: part.componentId, fields };
      // A failure shows in the footer, and the form stays as it is.
      await sending.mutateAsync({ ...values, ...subject }).then(leave, () => {});
    },
  });
  const allowLeaving = useDiscardGuard(formik.values.message.trim() !== '');

  const confirmAskingAgain = () =>
    confirm({
      title: t('form.inReviewTitle'),
      message: t('form.inReview', { supplier: supplier?.name }),
      confirmLabel: t('askAgain'),
    });

  function leave(requests) {
    const [{ id, supplierName: supplier, delivery }] = requests;
    const count = requests.length;
    if (count > 1) toast.success(t('form.sentSeveral', { supplier, count }));
    allowLeaving();
    // With no mail, the next thing to do is to share the link, which any of the requests shows.
    router.replace(count > 1 && delivery !== 'not_configured' ? '/requests' : requestRoute(id));
  }

  const { supplierId } = formik.values;
  const supplier =
    suppliers.data?.find(({ id }) => id === supplierId) ??
    (supplierId === part.supplierId ? { name: part.supplierName } : null);
  const existing = part.openRequests.find((request) => request.supplierId === supplierId);
  const inReview = part.pendingReviews.find((request) => request.supplierId === supplierId);
  const owed = useOwedCount(supplierId);
  // Asking for everything would not keep to a choice of fields.
  const choseFields = chosenFields(part, formik.values.ticks).join() !== part.fields.join();
  const owesOthers = owed > (existing || inReview || part.fields.length === 0 ? 0 : 1);
  const error = sending.variables?.supplierId === supplierId ? sending.error : null;
  const submitting = (all) => ({
    busy: formik.isSubmitting && everything.current === all,
    disabled: !online || formik.isSubmitting || supplier?.contactEmail === null,
    onPress() {
      everything.current = all;
      formik.submitForm();
    },
  });

  const footer = (
    <>
      {!online && <Callout tone="warning" icon="cloud-off-outline" message={t('form.offline')} />}
      {online && error && (
        <Callout tone="danger" title={messageOf(error)}>
          {error.body?.requestId && <OpenExisting id={error.body.requestId} />}
        </Callout>
      )}
      <Button icon="send" title={t('form.send')} {...submitting(false)} />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen header={header} footer={footer}>
        {inReview && (
          <Callout tone="warning" message={t('form.inReview', { supplier: supplier?.name })}>
            <OpenExisting id={inReview.id} />
          </Callout>
        )}
        <PartToAsk part={part} />
        <SupplierField supplier={supplier} suppliers={suppliers} />
        {existing && !error && (
          <Callout
            message={t('form.alreadyAsked', {
              supplier: supplier?.name,
              date: format.day(existing.dueAt),
            })}
          >
            <OpenExisting id={existing.id} />
          </Callout>
        )}
        {owesOthers && !choseFields && (
          <Card>
            <Text>{t('form.owes', { supplier: supplier?.name, count: owed })}</Text>
            <Button
              variant="secondary"
              size="small"
              icon="email-multiple-outline"
              title={t('form.everything')}
              {...submitting(true)}
            />
          </Card>
        )}
        <TermsFields />
      </Screen>
    </FormikProvider>
  );
};

export default AskForm;
