import { fold, searchWordsOf } from '@packaging-tracker/rules/search';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../hooks/useLayout';
import { QueryView } from '../common';
import { Callout, ChoiceCard, Column, Menu, MenuRow, SearchField, Sheet, Text } from '../ui';

const MOST_SHOWN = 30;

const SupplierChoices = ({ suppliers, search, chosenId, onChoose }) => {
  const { t } = useTranslation('requests');
  const words = searchWordsOf(search);
  const found = suppliers.filter(({ name, contactEmail }) =>
    words.every((word) => fold(`${name} ${contactEmail ?? ''}`).includes(word)),
  );
  if (found.length === 0) return <Text color="secondary">{t('suppliers.none')}</Text>;
  return (
    <Column gap="sm">
      {found.slice(0, MOST_SHOWN).map(({ id, name, contactEmail }) => (
        <ChoiceCard
          key={id}
          title={name}
          subtitle={contactEmail ?? t('form.noAddress')}
          selected={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
      {found.length > MOST_SHOWN && (
        <Text color="secondary" center>
          {t('suppliers.more', { hidden: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Column>
  );
};

/** The form's `supplierId`: who gets the mail, and a searchable list of the others. */
const SupplierField = ({ supplier, suppliers }) => {
  const { t } = useTranslation('requests');
  const [{ value }, { touched, error }, { setValue }] = useField('supplierId');
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');
  const largeText = useLargeText();
  const choose = (id) => {
    setValue(id);
    setChoosing(false);
  };
  const change = (
    <Text variant="strong" color="brand">
      {t('form.change')}
    </Text>
  );
  return (
    <Column gap="xs">
      <Text variant="label" color="brand">
        {t('form.supplier')}
      </Text>
      <Menu>
        <MenuRow
          icon="truck-outline"
          title={supplier?.name ?? t('form.choose')}
          subtitle={supplier?.contactEmail}
          right={supplier && !largeText ? change : undefined}
          onPress={() => setChoosing(true)}
        />
      </Menu>
      {touched && error && <Callout tone="danger" message={error} />}
      {supplier?.contactEmail === null && (
        <Callout tone="danger" message={t('form.noAddressHelp', { supplier: supplier.name })} />
      )}
      <Sheet visible={choosing} title={t('form.choose')} onClose={() => setChoosing(false)}>
        <SearchField label={t('suppliers.search')} value={search} onChangeText={setSearch} />
        <QueryView query={suppliers}>
          {(all) => (
            <SupplierChoices suppliers={all} search={search} chosenId={value} onChoose={choose} />
          )}
        </QueryView>
      </Sheet>
    </Column>
  );
};

export default SupplierField;
