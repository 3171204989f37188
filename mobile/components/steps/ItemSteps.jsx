import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useItemSteps } from '../../hooks/useNextStep';
import { Hero, Notice, PagedList, Screen } from '../common';
import { PlanStep } from './PlanCards';

const ItemSteps = () => {
  const { t } = useTranslation('steps');
  const { item, title } = useLocalSearchParams();
  const query = useItemSteps(item);
  return (
    <Screen scroll={false} header={<Hero back title={t('plan.steps')} subtitle={title} />}>
      <PagedList
        query={query}
        renderItem={({ item: step }) => <PlanStep step={step} />}
        empty={<Notice icon="check" title={t('plan.itemDone')} />}
      />
    </Screen>
  );
};

export default ItemSteps;
