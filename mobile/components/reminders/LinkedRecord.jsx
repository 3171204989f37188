import { useDeadlines } from '../../hooks/useDeadlines';
import OtherWorkspace from '../session/OtherWorkspace';
import { Chip } from '../ui';

/** The SKU or the deadline that a reminder is linked to, if any. */
const LinkedRecord = ({ skuCode, workspaceId, deadlineId, style }) => {
  const deadline = useDeadlines().data?.find(({ id }) => id === deadlineId);
  if (!skuCode && !deadline) return null;
  const look = skuCode
    ? { tone: 'info', icon: 'package-variant-closed', label: skuCode }
    : { tone: 'violet', icon: 'calendar-month-outline', label: deadline.title };
  return (
    <>
      <Chip {...look} style={style} />
      <OtherWorkspace id={workspaceId} style={style} />
    </>
  );
};

export default LinkedRecord;
