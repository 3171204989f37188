import { deadlinesFrom } from '@packaging-tracker/rules/deadlines';
import { useField } from 'formik';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeadlines } from '../../hooks/useDeadlines';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { usePortfolio } from '../../hooks/usePortfolio';
import { search } from '../../services/portfolio/search';
import { QueryView } from '../common';
import {
  ChoiceChip,
  Column,
  IconButton,
  Menu,
  MenuRow,
  Row,
  SearchField,
  Sheet,
  Text,
} from '../ui';
import DeadlineDate from './DeadlineDate';
import { NO_LINK } from './formValues';
import LinkedRecord from './LinkedRecord';

const MOST_SKUS_SHOWN = 20;

const SkuChoices = ({ onChoose }) => {
  const { t } = useTranslation('reminders');
  const query = usePortfolio();
  const [text, setText] = useState('');
  const found = search(query.data?.entries ?? [], useDeferredValue(text));
  return (
    <QueryView query={query}>
      {() => (
        <>
          <SearchField label={t('form.searchSkus')} value={text} onChangeText={setText} />
          {found.length > 0 ? (
            <Menu>
              {found.slice(0, MOST_SKUS_SHOWN).map(({ id, code, name }) => (
                <MenuRow
                  key={id}
                  title={name}
                  subtitle={code}
                  onPress={() => onChoose({ skuId: id, skuCode: code })}
                />
              ))}
            </Menu>
          ) : (
            <Text center>{t('form.noSkus')}</Text>
          )}
          {found.length > MOST_SKUS_SHOWN && <Text center>{t('form.moreSkus')}</Text>}
        </>
      )}
    </QueryView>
  );
};

const DeadlineChoices = ({ onChoose }) => {
  const { t } = useTranslation('deadlines');
  const query = useDeadlines();
  const today = useToday();
  const format = useFormat();
  return (
    <QueryView query={query}>
      {(deadlines) => (
        <Menu>
          {deadlinesFrom(deadlines, today).map(({ id, title, date, conditional }) => (
            <MenuRow
              key={id}
              title={title}
              subtitle={conditional ? t('earliest', { date: format.day(date) }) : format.day(date)}
              onPress={() => onChoose({ deadlineId: id })}
            />
          ))}
        </Menu>
      )}
    </QueryView>
  );
};

const KINDS = [
  { title: 'form.linkSku', icon: 'package-variant-closed', Choices: SkuChoices },
  { title: 'form.linkDeadline', icon: 'calendar-month-outline', Choices: DeadlineChoices },
];

const LinkField = () => {
  const { t } = useTranslation('reminders');
  const [{ value }, , { setValue }] = useField('link');
  const [choosing, setChoosing] = useState(null);

  const handleChoose = (link) => {
    setValue({ ...NO_LINK, ...link });
    setChoosing(null);
  };

  return (
    <Column gap="sm">
      <Text variant="label" color="brand">
        {t('form.link')}
      </Text>
      {value.skuId || value.deadlineId ? (
        <Row wrap>
          <LinkedRecord {...value} style={{ alignSelf: 'center' }} />
          <IconButton icon="close" label={t('form.unlink')} onPress={() => setValue(NO_LINK)} />
        </Row>
      ) : (
        <Row wrap>
          {KINDS.map(({ title, icon }) => (
            <ChoiceChip
              key={title}
              icon={icon}
              title={t(title)}
              onPress={() => setChoosing(title)}
            />
          ))}
        </Row>
      )}
      <DeadlineDate deadlineId={value.deadlineId} />
      {KINDS.map(({ title, Choices }) => (
        <Sheet
          key={title}
          visible={choosing === title}
          title={t(title)}
          onClose={() => setChoosing(null)}
        >
          <Choices onChoose={handleChoose} />
        </Sheet>
      ))}
    </Column>
  );
};

export default LinkField;
