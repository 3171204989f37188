import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../hooks/useLayout';
import { matchedSources } from '../../services/portfolio/search';
import { useEvidenceWording } from '../evidence/useEvidenceWording';
import { Card, Chip, Column, GradeChip, Icon, Row, Text } from '../ui';
import DocChip from './DocChip';
import EvidenceChips from './EvidenceChips';

const MARKETS_SHOWN = 4;

function marketsIn({ markets }) {
  const shown = markets.slice(0, MARKETS_SHOWN).join(', ');
  return markets.length > MARKETS_SHOWN ? `${shown} +${markets.length - MARKETS_SHOWN}` : shown;
}

const Breach = ({ breach }) => {
  const { t } = useTranslation('evidence');
  const wording = useEvidenceWording();
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon name="alert-octagon" size={20} color="danger" />
      <Column gap={null} grow>
        <Text variant="strong" color="danger">
          {t('breachIn', breach)}
        </Text>
        <Text color="danger">{wording.breach(breach)}</Text>
      </Column>
    </Row>
  );
};

/** `ticked` is undefined outside selection mode. */
const SkuRow = ({ sku, today, search, open, ticked, onPress, onLongPress }) => {
  const { t } = useTranslation('portfolio');
  const selecting = ticked !== undefined;
  const largeText = useLargeText();
  const lines = largeText ? undefined : 2;
  const sources = search ? matchedSources(sku, search) : [];
  const grade = <GradeChip grade={sku.grade} />;
  return (
    <Card
      testID="sku-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={ticked}
      selected={ticked ?? open}
      onPress={() => onPress(sku)}
      onLongPress={() => onLongPress(sku)}
    >
      <Row gap="md">
        {!largeText && grade}
        <Column gap={null} grow>
          <Text variant="label" numberOfLines={lines}>
            {sku.name}
          </Text>
          <Text color="secondary" numberOfLines={lines}>
            {[sku.code, marketsIn(sku)].filter(Boolean).join(' · ')}
          </Text>
          {sources.length > 0 && (
            <Text variant="caption" color="secondary" numberOfLines={lines}>
              {t('foundBy', { sources: sources.join(' · ') })}
            </Text>
          )}
        </Column>
        {selecting && (
          <Icon
            name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={ticked ? 'brand' : 'outline'}
          />
        )}
      </Row>
      {sku.breach && <Breach breach={sku.breach} />}
      <Row gap="xs" wrap>
        {largeText && grade}
        <DocChip state={docStateOn(sku, today)} />
        <EvidenceChips sku={sku} today={today} />
        {!sku.grade && <Chip label={t('common:grade.none')} />}
      </Row>
    </Card>
  );
};

export default memo(SkuRow);
