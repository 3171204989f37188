import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import ArticleChip from '../articles/ArticleChip';
import { Chip, Row } from '../ui';

// The link's 44-point target reaches over the plain chips, so that the rows stay evenly spaced.
const OVERHANG = { marginVertical: -10, zIndex: 1 };

/** `reach` says how many SKUs are concerned. */
const StepFacts = ({ step, reach }) => {
  const { t } = useTranslation('steps');
  const format = useFormat();
  const today = useToday();
  const { article, dueAt, dueConditional, levelChange } = step;
  const dueOn = dueAt && brusselsDate(dueAt);
  const overdue = Boolean(dueOn) && dueOn < today;
  const dueWording = dueConditional ? 'dueEarliest' : overdue ? 'overdue' : 'due';

  return (
    <Row gap="xs" wrap>
      {dueOn ? (
        <Chip
          icon="calendar-outline"
          tone={overdue ? 'danger' : 'info'}
          label={t(dueWording, { date: format.day(dueOn) })}
        />
      ) : null}
      {article ? (
        <View style={OVERHANG}>
          <ArticleChip article={article} />
        </View>
      ) : null}
      {reach ? <Chip icon="package-variant-closed" label={reach} /> : null}
      {levelChange && (
        <Chip
          icon="trending-up"
          tone="success"
          label={t('levelChange', {
            from: format.percent(levelChange.from),
            to: format.percent(levelChange.to),
          })}
        />
      )}
    </Row>
  );
};

export default StepFacts;
