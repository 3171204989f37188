import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, ChoiceChip, Column, Row, Text } from '../ui';

const CHOICES = ['customer', 'authority', 'choice'];

/** `chosen` are the kinds that count when the audience is `choice`. */
const Audience = ({ value, onChange, chosen, onChoose }) => {
  const { t } = useTranslation('pack');
  const toggle = (toggled) =>
    onChoose(DOCUMENT_KINDS.filter((kind) => chosen.includes(kind) !== (kind === toggled)));
  return (
    <Column gap="sm">
      <Text variant="heading">{t('audience.title')}</Text>
      <Column gap="sm" role="radiogroup" aria-label={t('audience.title')}>
        {CHOICES.map((audience) => (
          <ChoiceCard
            key={audience}
            title={t(`audience.${audience}.title`)}
            subtitle={t(`audience.${audience}.hint`)}
            selected={audience === value}
            onPress={() => onChange(audience)}
          />
        ))}
      </Column>
      {value === 'choice' && (
        <Row gap="sm" wrap>
          {DOCUMENT_KINDS.map((kind) => (
            <ChoiceChip
              key={kind}
              title={t(`documents:kinds.${kind}`)}
              selected={chosen.includes(kind)}
              onPress={() => toggle(kind)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
};

export default Audience;
