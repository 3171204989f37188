import { useDeadlines } from '../../hooks/useDeadlines';
import { Chip } from '../ui';

/** The SKU or the deadline that a reminder is linked to, if any. */
const LinkChip = ({ skuCode, deadlineId }) => {
  const deadline = useDeadlines().data?.find(({ id }) => id === deadlineId);
  if (skuCode) return <Chip tone="info" icon="package-variant-closed" label={skuCode} />;
  return deadline ? (
    <Chip tone="violet" icon="calendar-month-outline" label={deadline.title} />
  ) : null;
};

export default LinkChip;
