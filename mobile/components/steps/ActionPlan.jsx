import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActionPlan } from '../../hooks/useNextStep';
import { Hero, LastSynced, Notice, PagedList, Screen } from '../common';
import PlanStep from './PlanStep';
import RuleFilter from './RuleFilter';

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
