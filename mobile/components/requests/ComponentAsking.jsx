import { isOpen } from '@packaging-tracker/rules/requests/states';
import { useTranslation } from 'react-i18next';

import AskButton from './AskButton';
import RequestChips from './RequestChips';

const QUIET = { variant: 'quiet', style: { alignSelf: 'flex-start' } };

/** Under a component: where the asking about its part stands, and the way to ask. */
const ComponentAsking = ({ sku, component }) => {
  const { t } = useTranslation('requests');
  const live = sku.requests.find(
    ({ partKey, state, answer }) =>
      partKey === component.partKey && (isOpen(state) || answer?.review.status === 'pending'),
  );
  const nothingOwed = component.owedFields.length === 0 && { ...QUIET, title: t('askAnything') };
  return (
    <>
      {live && <RequestChips request={live} />}
      <AskButton size="small" componentId={component.id} skuId={sku.id} {...nothingOwed} />
    </>
  );
};

export default ComponentAsking;
