import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Chip, Column, Meter, Row, Text } from '../ui';
import LevelProgress from './LevelProgress';

const BAND_TONES = { low: 'danger', medium: 'warning', high: 'success' };

const Level = ({ workspace: { complianceLevel, complianceBand, compliantCount, skuCount } }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const rated = complianceLevel !== null;
  return (
    <Column gap="sm" testID="level">
      <Row gap="lg" wrap>
        <Text variant="figure" color="onHero" maxFontSizeMultiplier={1.3}>
          {rated ? format.percent(complianceLevel) : '—'}
        </Text>
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="label" color="onHero">
            {t('level.title')}
          </Text>
          {rated && <Chip tone={BAND_TONES[complianceBand]} label={t(`level.${complianceBand}`)} />}
        </Column>
      </Row>
      {rated && <Meter onHero value={compliantCount / skuCount} label={t('level.title')} />}
      <Text color="onHero">
        {rated ? t('level.share', { compliant: compliantCount, count: skuCount }) : t('level.none')}
      </Text>
      {rated && <LevelProgress />}
    </Column>
  );
};

export default Level;
