import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import StepFacts from '../steps/StepFacts';
import StepIcon from '../steps/StepIcon';
import WebsiteNote from '../steps/WebsiteNote';
import { Callout, Card, Column, Icon, Row, Tappable, Text } from '../ui';

const Finding = ({ step, first }) => {
  const [expanded, setExpanded] = useState(first);
  return (
    <Column gap="sm">
      <Tappable
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={{ justifyContent: 'center' }}
      >
        <Row gap="md">
          <StepIcon ruleId={step.ruleId} size={36} />
          <Text variant="strong" style={{ flex: 1, minWidth: 0 }}>
            {step.title}
          </Text>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Tappable>
      {expanded && (
        <>
          <Text color="secondary">{step.reason}</Text>
          <StepFacts step={step} />
          <WebsiteNote step={step} />
        </>
      )}
    </Column>
  );
};

/** The steps are the server's, so it alone can add those for what has `lapsedSince` it was asked. */
const Findings = ({ sku: { findings }, lapsedSince }) => {
  const { t } = useTranslation('portfolio');
  return (
    (findings.length > 0 || lapsedSince) && (
      <Card testID="findings" icon="format-list-checks" title={t('sku.findings')}>
        {lapsedSince && <Callout tone="warning" message={t('sku.lapsedSince')} />}
        {findings.map((step, index) => (
          <Finding key={step.id} step={step} first={index === 0} />
        ))}
      </Card>
    )
  );
};

export default Findings;
