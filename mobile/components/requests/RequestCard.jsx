import { router } from 'expo-router';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { routeFor } from '../../utils/targets';
import { Card, Column, Icon, Row, Text } from '../ui';
import RequestChips from './RequestChips';

export const requestRoute = (id) => routeFor({ targetType: 'request', targetId: id });

const RequestCard = ({ request }) => {
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { id, partName, partCode, supplierName, fields, sentAt } = request;
  return (
    <Card testID="request" onPress={() => router.push(requestRoute(id))}>
      <Row>
        <Column gap={null} grow>
          <Text variant="label">{[partName, partCode].filter(Boolean).join(' · ')}</Text>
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
