import { useTranslation } from 'react-i18next';

import { Card, Text } from '../ui';
import ComponentRow from './ComponentRow';

const Components = ({ sku, linkedId, link }) => {
  const { t } = useTranslation('portfolio');
  const linked = { linked: true, ref: link.targetRef, onLayout: link.scrollOnce };
  return (
    <Card testID="components" icon="layers-outline" title={t('sku.components')}>
      {sku.components.length === 0 && <Text color="secondary">{t('sku.noComponents')}</Text>}
      {sku.components.map((component) => (
        <ComponentRow
          key={component.id}
          sku={sku}
          component={component}
          {...(component.id === linkedId && linked)}
        />
      ))}
    </Card>
  );
};

export default Components;
