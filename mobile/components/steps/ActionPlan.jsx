import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActionPlan, useNextStep } from '../../hooks/useNextStep';
import { Hero, LastSynced, Notice, PagedList, Screen } from '../common';
import { ChoiceChip, Row } from '../ui';
import PlanStep from './PlanStep';

/** Hundreds of steps for the website can stand before the first that the app can do. */
const RuleFilter = ({ chosen }) => {
  const trace = useNextStep().data?.trace ?? [];
  const rules = trace.filter(({ ruleId, count }) => count > 0 || ruleId === chosen);
  if (rules.length < 2) return null;
  return (
    <Row wrap>
      {rules.map(({ ruleId, label }) => (
        <ChoiceChip
          key={ruleId}
          title={label}
          selected={ruleId === chosen}
          onPress={() => router.setParams({ rule: ruleId === chosen ? undefined : ruleId })}
        />
      ))}
    </Row>
  );
};

const ActionPlan = () => {
  const { t } = useTranslation('steps');
  const { rule } = useLocalSearchParams();
  const query = useActionPlan(rule);
  return (
    <Screen
      scroll={false}
      header={<Hero back title={t('plan.title')} subtitle={t('plan.subtitle')} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <RuleFilter chosen={rule} />
            <LastSynced query={query} />
          </>
        }
        renderItem={({ item, index }) => (
          <PlanStep step={item} position={rule ? null : index + 1} />
        )}
        empty={
          <Notice
            icon="clipboard-text-outline"
            tone="neutral"
            title={t(rule ? 'why.clear' : 'plan.empty')}
            message={rule ? null : t('why.limits')}
          />
        }
      />
    </Screen>
  );
};

export default ActionPlan;
