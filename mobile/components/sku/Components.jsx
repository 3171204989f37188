import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNextStep';
import { Callout, Card, Text } from '../ui';
import ComponentRow from './ComponentRow';

const Components = ({ sku, linkedId, link }) => {
  const { t } = useTranslation('portfolio');
  const today = useToday();
  const isBare = sku.components.length === 0;
  const linked = { linked: true, ref: link.targetRef, onLayout: link.scrollOnce };
  return (
    <Card testID="components" icon="layers-outline" title={t('sku.components')}>
      {isBare && <Text color="secondary">{t('sku.noComponents')}</Text>}
      {isBare && sku.hasGaps && <Callout tone="warning" message={t('evidence:wholePackGap')} />}
      {sku.components.map((component) => (
        <ComponentRow
          key={component.id}
          sku={sku}
          component={component}
          today={today}
          {...(component.id === linkedId && linked)}
        />
      ))}
    </Card>
  );
};

export default Components;
