import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { routeFor } from '../../utils/targets';
import { Card, Column, Icon, Row, Text } from '../ui';
import RequestChips from './RequestChips';

export const requestRoute = (id) => routeFor({ targetType: 'request', targetId: id });

export const partLabel = ({ partName, partCode }) =>
  [partName, partCode].filter(Boolean).join(' · ');

/** With `parts`, the request stands for that many which have one answer to review. */
const RequestCard = ({ request }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { id, parts, supplierName, fields, sentAt } = request;
  return (
    <Card testID="request" onPress={() => router.push(requestRoute(id))}>
      <Row>
        <Column gap={null} grow>
          <Text variant="label">
            {parts ? t('oneAnswer', { count: parts }) : partLabel(request)}
          </Text>
          <Text color="secondary">{`${supplierName} · ${format.day(sentAt)}`}</Text>
          <Text color="secondary" numberOfLines={2}>
            {fields.map(fieldNames.title).join(', ')}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <RequestChips request={request} />
    </Card>
  );
};

export default RequestCard;
