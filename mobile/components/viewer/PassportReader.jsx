import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePassport } from '../../hooks/usePassport';
import { List } from '../common';
import { Button, Card, Chip, Column, Skeleton, Text } from '../ui';
import CannotShow from './CannotShow';
import PassportRow from './PassportRow';

// The list draws only the cards in sight, so a very long section goes on over several.
const ROWS_PER_CARD = 60;

const toCards = (sections) =>
  sections.flatMap(({ title, rows }, section) =>
    Array.from({ length: Math.ceil(rows.length / ROWS_PER_CARD) }, (_, part) => ({
      id: `${section}-${part}`,
      title: part === 0 ? title : null,
      rows: rows.slice(part * ROWS_PER_CARD, (part + 1) * ROWS_PER_CARD),
    })),
  );

const renderCard = ({ item: { title, rows } }) => (
  <Card title={title}>
    <Column gap={null}>
      {rows.map((row, index) => (
        <PassportRow key={index} {...row} />
      ))}
    </Column>
  </Card>
);

const PassportReader = ({ path }) => {
  const { t } = useTranslation('viewer');
  const { data: passport, error } = usePassport(path);
  const [unfolded, setUnfolded] = useState(false);
  const cards = useMemo(
    () =>
      passport ? toCards([...passport.sections, ...(unfolded ? [passport.technical] : [])]) : [],
    [passport, unfolded],
  );
  if (error || passport?.sections.length === 0) return <CannotShow />;

  const header = passport && (
    <Column gap="sm">
      {passport.title ? <Text variant="title">{passport.title}</Text> : null}
      <Chip tone="info" icon="passport" label={t(`passport.${passport.layout}`)} />
    </Column>
  );
  const footer = passport?.technical.rows.length > 0 && (
    <Button
      variant="quiet"
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      title={t(unfolded ? 'passport.hideTechnical' : 'passport.showTechnical')}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <List
      tabIndex={0}
      data={cards}
      renderItem={renderCard}
      header={header}
      footer={footer}
      empty={<Skeleton />}
    />
  );
};

export default PassportReader;
