import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useNextStep } from '../../hooks/useNextStep';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import { Button, Callout, Card, Chip, Column, Icon, Row, Text } from '../ui';
import StepIcon from './StepIcon';

const Rule = ({ rule: { ruleId, label, count, won }, position, stepTitle }) => {
  const { t } = useTranslation('steps');
  const counted = ruleId === 'upcoming-deadline' ? 'why.deadlines' : 'why.skus';
  const openSteps = () => router.push({ pathname: '/action-plan', params: { rule: ruleId } });
  return (
    <Card selected={won} testID={`rule-${ruleId}`} onPress={count > 0 ? openSteps : undefined}>
      <Row gap="md">
        <StepIcon ruleId={ruleId} />
        <Column gap="xs" grow>
          <Text variant="label">{t('why.rule', { position, label })}</Text>
          <Row gap="xs" wrap>
            <Chip
              tone={count > 0 ? 'warning' : 'neutral'}
              label={count > 0 ? t(counted, { count }) : t('why.clear')}
            />
            {won && <Chip tone="info" icon="flag-checkered" label={t('why.won')} />}
          </Row>
        </Column>
        {count > 0 && <Icon name="chevron-right" />}
      </Row>
      {won && (
        <Column gap="xs">
          <Text variant="strong">{stepTitle}</Text>
          <Text color="secondary">{t(`why.order.${ruleId}`, '')}</Text>
        </Column>
      )}
    </Card>
  );
};

const WhyThisStep = () => {
  const { t } = useTranslation('steps');
  const query = useNextStep();
  const due = query.data?.ruleId !== 'none';
  return (
    <Screen
      header={<Hero back title={t(due ? 'why.title' : 'why.titleNone')} />}
      onRefresh={query.refetch}
    >
      <Text color="secondary" center>
        {t('why.intro')}
      </Text>
      <QueryView query={query} rows={5}>
        {({ trace, title }) => (
          <>
            <Column gap="sm">
              {trace.map((rule, index) => (
                <Rule key={rule.ruleId} rule={rule} position={index + 1} stepTitle={title} />
              ))}
            </Column>
            <Callout message={t('why.limits')} />
            {due && <Button title={t('why.seePlan')} onPress={() => router.push('/action-plan')} />}
          </>
        )}
      </QueryView>
      <LastSynced query={query} />
    </Screen>
  );
};

export default WhyThisStep;
