import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActionPlan } from '../../hooks/useNextStep';
import { Hero, LastSynced, Notice, PagedList, Screen } from '../common';
import { PlanItem } from './PlanCards';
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
        renderItem={({ item, index }) => <PlanItem item={item} isNext={!rule && index === 0} />}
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
