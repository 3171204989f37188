import { XP_PER_LEVEL, xpToNextLevel } from '@packaging-tracker/rules/academy/xp';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Meter, Row, Text } from '../ui';

const LevelProgress = ({ progress: { xp, level }, onHero = false }) => {
  const { t } = useTranslation('academy');
  const missing = xpToNextLevel(xp);
  const toNext = t('level.toNext', { xp: missing, level: level + 1 });
  const quiet = onHero ? 'onHero' : 'secondary';
  return (
    <Column gap="sm">
      <Row gap="md">
        <IconTile icon="medal" tone="warning" size={56} round />
        <Column gap={null} grow>
          <Text variant="title" color={onHero ? 'onHero' : 'text'}>
            {t('level.name', { level })}
          </Text>
          <Text color={quiet}>{t('level.total', { xp })}</Text>
        </Column>
      </Row>
      <Meter onHero={onHero} value={1 - missing / XP_PER_LEVEL} label={toNext} />
      <Text color={quiet}>{toNext}</Text>
    </Column>
  );
};

export default LevelProgress;
