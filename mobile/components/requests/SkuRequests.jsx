import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '../ui';
import RequestCard from './RequestCard';

const SHOWN_AT_FIRST = 3;

const SkuRequests = ({ requests }) => {
  const { t } = useTranslation('requests');
  const [expanded, setExpanded] = useState(false);
  if (requests.length === 0) return null;

  const shown = expanded ? requests : requests.slice(0, SHOWN_AT_FIRST);
  return (
    <Column>
      <Text variant="subheading">{t('sku.title')}</Text>
      {shown.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {shown.length < requests.length && (
        <Button
          variant="quiet"
          title={t('sku.showAll', { total: requests.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Column>
  );
};

export default SkuRequests;
