import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { FormikProvider, useFormik } from 'formik';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { useFoundSuppliers } from '../../hooks/useSuppliers';
import { List, Screen } from '../common';
import { useDiscardGuard } from '../navigation';
import TermsFields, { NO_TERMS, termsSchema } from '../requests/TermsFields';
import { Button, Callout, ChoiceCard, Row, SearchField, Text } from '../ui';

const SEARCH_FROM = 8;

const partsOf = ({ askableCount }) => Math.min(askableCount, REQUEST_LIMITS.partsPerMail);

const Recipient = ({ supplier, ...props }) => {
  const { t } = useTranslation('suppliers');
  const { name, contactEmail, overdueCount } = supplier;
  const what = [
    t('parts', { count: partsOf(supplier) }),
    overdueCount > 0 && t('counts.overdueCount', { total: overdueCount }),
  ];
  const subtitle = `${contactEmail}\n${what.filter(Boolean).join(' · ')}`;
  return <ChoiceCard role="checkbox" title={name} subtitle={subtitle} {...props} />;
};

const Failure = ({ sending: { error, variables, mutate } }) => {
  const { t } = useTranslation();
  return (
    <Callout tone="danger" title={messageOf(error)}>
      {!error.refused && (
        <Button
          variant="secondary"
          size="small"
          title={t('retry')}
          onPress={() => mutate(variables)}
        />
      )}
    </Callout>
  );
};

/** The preview of who gets what. All who are `owing` start ticked. */
const CampaignForm = ({ header, owing, sending }) => {
  const { t } = useTranslation('suppliers');
  const format = useFormat();
  const online = useOnline();
  const today = useToday();
  const list = useRef(null);
  const [search, setSearch] = useState('');
  const reachable = useMemo(() => owing.filter(({ contactEmail }) => contactEmail), [owing]);
  const unreachable = owing.filter(({ contactEmail }) => !contactEmail).map(({ name }) => name);
  // Once the user has changed a tick, a supplier who begins to owe something later starts unticked.
  const [picked, setPicked] = useState(null);
  const isTicked = ({ id }) => picked?.has(id) ?? true;
  const chosen = reachable.filter(isTicked);
  const chosenIds = chosen.map(({ id }) => id);
  const found = useFoundSuppliers(reachable, search);

  const formik = useFormik({
    initialValues: NO_TERMS,
    validationSchema: object(termsSchema(t, today)),
    // A failure shows in the footer, and the form stays as it is.
    onSubmit: (terms) => sending.mutateAsync({ ...terms, supplierIds: chosenIds }).catch(() => {}),
  });
  useDiscardGuard(formik.values.message.trim() !== '');

  function handleSend() {
    if (!formik.isValid) list.current?.scrollToOffset({ offset: 0 });
    formik.submitForm();
  }
  function handleToggle(id) {
    const next = new Set(chosenIds);
    if (!next.delete(id)) next.add(id);
    setPicked(next);
  }

  const footer = (
    <>
      {!online && (
        <Callout tone="warning" icon="cloud-off-outline" message={t('requests:form.offline')} />
      )}
      {online && sending.error && <Failure sending={sending} />}
      <Button
        icon="send"
        title={t('send', { count: chosen.length })}
        busy={sending.isPending}
        disabled={!online || chosen.length === 0}
        onPress={handleSend}
      />
    </>
  );

  const allTicked = chosen.length === reachable.length;
  const parts = chosen.reduce((total, supplier) => total + partsOf(supplier), 0);
  const top = (
    <>
      <Text>{t('explained')}</Text>
      {unreachable.length > 0 && (
        <Callout tone="warning" message={t('noAddress', { names: format.list(unreachable) })} />
      )}
      <TermsFields />
      <Row spread wrap>
        <Text variant="label" aria-live="polite">
          {`${t('chosen', { count: chosen.length })} · ${t('parts', { count: parts })}`}
        </Text>
        {reachable.length > 1 && (
          <Button
            variant="quiet"
            size="small"
            title={allTicked ? t('portfolio:select.none') : t('selectAll')}
            onPress={() => setPicked(allTicked ? new Set() : null)}
          />
        )}
      </Row>
      {(reachable.length >= SEARCH_FROM || search !== '') && (
        <SearchField
          label={t('requests:suppliers.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen scroll={false} header={header} footer={footer}>
        <List
          ref={list}
          data={found}
          header={top}
          renderItem={({ item }) => (
            <Recipient
              supplier={item}
              selected={isTicked(item)}
              onPress={() => handleToggle(item.id)}
            />
          )}
        />
      </Screen>
    </FormikProvider>
  );
};

export default CampaignForm;
