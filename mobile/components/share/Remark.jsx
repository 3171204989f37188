import { Column, Icon, Row, Text } from '../ui';

/** A warning inside a SKU's card. */
const Remark = ({ title, message }) => (
  <Row style={{ alignItems: 'flex-start' }}>
    <Icon name="alert-outline" size={20} color="warning" />
    <Column gap={null} grow>
      {title ? <Text variant="strong">{title}</Text> : null}
      <Text color={title ? 'secondary' : 'text'}>{message}</Text>
    </Column>
  </Row>
);

export default Remark;
