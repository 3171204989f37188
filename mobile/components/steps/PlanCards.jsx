import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChoiceChip, Column, Row, Text } from '../ui';
import AskEverythingButton from './AskEverythingButton';
import StepAction from './StepAction';
import StepFacts from './StepFacts';
import StepIcon from './StepIcon';
import WebsiteNote from './WebsiteNote';

const AffectedSkus = ({ step: { id, title, skus, skuCount } }) => {
  const { t } = useTranslation('steps');
  return (
    <Row gap="xs" wrap>
      {skus.map((sku) => (
        <ChoiceChip key={sku.id} title={sku.code} onPress={() => router.push(`/sku/${sku.id}`)} />
      ))}
      {skuCount > skus.length && (
        <Button
          variant="quiet"
          size="small"
          title={t('plan.allSkus', { count: skuCount })}
          onPress={() => router.push({ pathname: '/step-skus', params: { step: id, title } })}
        />
      )}
    </Row>
  );
};

/** What a step and an item of the plan have in common. `isNext` marks the plan's first. */
const PlanCard = ({ entry, icon = entry.ruleId, isNext, skuCount, children }) => {
  const { t } = useTranslation('steps');
  return (
    <Card testID="plan-entry">
      <Row gap="md">
        <StepIcon ruleId={icon} />
        <Column gap={null} grow>
          {isNext && (
            <Text variant="tag" color="brand">
              {t('next')}
            </Text>
          )}
          <Text variant="label" role="heading">
            {entry.title}
          </Text>
        </Column>
      </Row>
      <Text color="secondary">{entry.reason}</Text>
      <StepFacts step={entry} reach={skuCount > 0 && t('why.skus', { count: skuCount })} />
      <WebsiteNote step={entry} />
      {children}
    </Card>
  );
};

export const PlanStep = ({ step }) => (
  <PlanCard entry={step}>
    {step.skuCount > 1 && <AffectedSkus step={step} />}
    <StepAction step={step} size="small" variant="secondary" />
  </PlanCard>
);

/** One piece of work. It opens to its steps, unless it is a single step and says all there is. */
export const PlanItem = ({ item, isNext }) => {
  const { t } = useTranslation('steps');
  const { id, title, supplier, stepCount, skuCount } = item;
  const asks = supplier?.stage === 'ask';
  const opens = Boolean(supplier) || stepCount > 1 || skuCount > 1;
  const look = { size: 'small', variant: isNext ? 'primary' : 'secondary' };
  return (
    <PlanCard entry={item} icon={supplier ? 'supplier' : undefined} {...{ isNext, skuCount }}>
      {asks && <AskEverythingButton supplier={supplier} title={item.actionLabel} {...look} />}
      {opens ? (
        <Button
          {...look}
          {...(asks && { variant: 'quiet' })}
          title={t('plan.seeSteps', { count: stepCount })}
          accessibilityHint={title}
          onPress={() => router.push({ pathname: '/item-steps', params: { item: id, title } })}
        />
      ) : (
        <StepAction step={item} {...look} />
      )}
    </PlanCard>
  );
};
