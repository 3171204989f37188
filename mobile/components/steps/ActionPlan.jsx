import { useTranslation } from 'react-i18next';

import { useActionPlan } from '../../hooks/useNextStep';
import { Hero, Notice, PagedList, Screen } from '../common';
import PlanStep from './PlanStep';

const ActionPlan = () => {
  const { t } = useTranslation('steps');
  const query = useActionPlan();
  return (
    <Screen
      scroll={false}
      header={<Hero back title={t('plan.title')} subtitle={t('plan.subtitle')} />}
    >
      <PagedList
        query={query}
        renderItem={({ item, index }) => <PlanStep step={item} position={index + 1} />}
        empty={
          <Notice
            icon="clipboard-text-outline"
            tone="neutral"
            title={t('plan.empty')}
            message={t('why.limits')}
          />
        }
      />
    </Screen>
  );
};

export default ActionPlan;
