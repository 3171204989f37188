import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useNextStep } from '../../hooks/useNextStep';
import { ChoiceChip, Row } from '../ui';

const SHORT_NAMES = {
  'expired-doc': ['portfolio:doc.expired'],
  'not-recyclable': ['common:grade.NR'],
  'missing-substance-declaration': ['common:article', { article: 5 }],
  'component-gap': ['portfolio:hasGaps'],
  'upcoming-deadline': ['deadlines:title'],
};

/** Much work for the website can stand before the first that the app can do. */
const RuleFilter = ({ chosen }) => {
  const { t } = useTranslation();
  const trace = useNextStep().data?.trace ?? [];
  const rules = trace.filter(({ ruleId, count }) => count > 0 || ruleId === chosen);
  if (rules.length < 2) return null;
  return (
    <Row wrap>
      {rules.map(({ ruleId, label }) => (
        <ChoiceChip
          key={ruleId}
          title={SHORT_NAMES[ruleId] ? t(...SHORT_NAMES[ruleId]) : label}
          selected={ruleId === chosen}
          onPress={() => router.setParams({ rule: ruleId === chosen ? undefined : ruleId })}
        />
      ))}
    </Row>
  );
};

export default RuleFilter;
