import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChoiceChip, Column, Row, Text } from '../ui';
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

/** `position` is the step's place in the whole plan, or null where only some steps are listed. */
const PlanStep = ({ step, position }) => {
  const { t } = useTranslation('steps');
  return (
    <Card>
      <Row gap="md">
        <StepIcon ruleId={step.ruleId} />
        <Column gap={null} grow>
          {position && (
            <Text variant="tag" color="brand">
              {position === 1 ? t('next') : t('plan.position', { position })}
            </Text>
          )}
          <Text variant="label" role="heading">
            {step.title}
          </Text>
        </Column>
      </Row>
      <Text color="secondary">{step.reason}</Text>
      <StepFacts step={step} />
      {step.skuCount > 1 && <AffectedSkus step={step} />}
      <WebsiteNote step={step} />
      <StepAction step={step} size="small" variant={position === 1 ? 'primary' : 'secondary'} />
    </Card>
  );
};

export default PlanStep;
