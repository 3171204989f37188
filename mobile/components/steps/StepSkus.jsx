import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStepSkus } from '../../hooks/useNextStep';
import { Hero, Notice, PagedList, Screen } from '../common';
import { Card, Icon } from '../ui';

const StepSkus = () => {
  const { t } = useTranslation('steps');
  const { step, title } = useLocalSearchParams();
  const query = useStepSkus(step);
  return (
    <Screen scroll={false} header={<Hero back title={t('plan.skus')} subtitle={title} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Card
            title={item.code}
            subtitle={item.name}
            right={<Icon name="chevron-right" />}
            onPress={() => router.push(`/sku/${item.id}`)}
          />
        )}
        empty={<Notice icon="check" title={t('plan.stepDone')} />}
      />
    </Screen>
  );
};

export default StepSkus;
