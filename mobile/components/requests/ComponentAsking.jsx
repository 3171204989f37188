import { isOpen } from '@packaging-tracker/rules/requests/states';

import AskButton from './AskButton';
import RequestChips from './RequestChips';

/** Under a component with a gap: where the asking about its part stands, and the way to ask. */
const ComponentAsking = ({ sku, component }) => {
  const live = sku.requests.find(
    ({ partKey, state, answer }) =>
      partKey === component.partKey && (isOpen(state) || answer?.review.status === 'pending'),
  );
  return (
    <>
      {live && <RequestChips request={live} />}
      <AskButton size="small" componentId={component.id} skuId={sku.id} />
    </>
  );
};

export default ComponentAsking;
