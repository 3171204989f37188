import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import StepAction from '../steps/StepAction';
import StepFacts from '../steps/StepFacts';
import StepIcon from '../steps/StepIcon';
import WebsiteNote from '../steps/WebsiteNote';
import { Button, Callout, Card, Column, Row, Text } from '../ui';

const NextStepCard = ({ step }) => {
  const { t } = useTranslation('steps');
  const format = useFormat();
  const outdated = useToday() > step.assessedOn;
  const due = step.ruleId !== 'none';
  // Yesterday's all-clear says nothing about what lapsed at midnight.
  const allClear = step.allClear && !outdated;
  // The card speaks of one part, and the count is of the SKUs with any gap.
  const counted = step.ruleId === 'component-gap' ? 'withGaps' : 'affected';
  const reach = step.affectedCount > 0 && t(counted, { count: step.affectedCount });

  return (
    <Card variant="feature" selected={allClear} testID="next-step">
      <Row gap="md">
        <StepIcon ruleId={allClear ? 'all-clear' : step.ruleId} />
        <Column gap={null} grow>
          <Text variant="tag" color="brand">
            {t(allClear ? 'allClear' : 'next')}
          </Text>
          <Text variant="subheading">{step.title}</Text>
        </Column>
      </Row>
      <Text color="secondary">{step.reason}</Text>
      {outdated && (
        <Callout tone="warning" message={t('outdated', { date: format.day(step.assessedOn) })} />
      )}
      {due && <StepFacts step={step} reach={reach} />}
      <WebsiteNote step={step} />
      {due && <StepAction step={step} />}
      <Row wrap gap={null} style={{ justifyContent: 'space-evenly', marginBottom: -8 }}>
        <Button
          variant="quiet"
          size="small"
          title={t(due ? 'why.title' : 'why.titleNone')}
          onPress={() => router.push('/why')}
        />
        {due && (
          <Button
            variant="quiet"
            size="small"
            title={t('plan.title')}
            onPress={() => router.push('/action-plan')}
          />
        )}
      </Row>
    </Card>
  );
};

export default NextStepCard;
