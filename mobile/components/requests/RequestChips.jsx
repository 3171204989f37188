import { daysLeft, isOpen, stateAt } from '@packaging-tracker/rules/requests/states';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../hooks/useRequests';
import { Chip, Row } from '../ui';

const URGENT_DAYS = 2;

const LOOKS = {
  sent: { tone: 'info', icon: 'send-outline' },
  opened: { tone: 'violet', icon: 'email-open-outline' },
  answered: { tone: 'success', icon: 'email-check-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
  expired: { tone: 'danger', icon: 'timer-off-outline' },
  late: { tone: 'neutral', icon: 'email-check-outline' },
  correction: { tone: 'violet', icon: 'pencil-outline' },
  pending: { tone: 'warning', icon: 'eye-outline' },
  accepted: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
  flagged: { tone: 'danger', icon: 'alert-outline' },
  waiver: { tone: 'violet', icon: 'minus-circle-outline' },
  failed: { tone: 'danger', icon: 'email-alert-outline' },
  not_configured: { tone: 'warning', icon: 'email-off-outline' },
  supplied: { tone: 'success', icon: 'file-check-outline' },
  gapClosed: { tone: 'success', icon: 'check' },
  referred: { tone: 'warning', icon: 'account-arrow-right-outline' },
};

function marksOf({ answer, delivery, timeline, gapOpen, suppliedBy }, open) {
  if (answer) {
    const { late, review, flags, entries } = answer;
    const waives = entries.some(({ status }) => status === 'not_applicable');
    return [
      answer.corrects && 'correction',
      late && 'late',
      review.status,
      flags.some(({ article }) => article) && 'flagged',
      waives && review.status !== 'rejected' && 'waiver',
    ];
  }
  if (suppliedBy) return [suppliedBy === 'not_needed' ? 'gapClosed' : 'supplied'];
  if (!open) return [];
  if (!gapOpen) return ['gapClosed'];
  return [
    ['failed', 'not_configured'].includes(delivery) && delivery,
    timeline.some(({ kind }) => kind === 'referred') && 'referred',
  ];
}

/** A request's state, its days left, and whatever else about it calls for attention. */
const RequestChips = ({ request }) => {
  const { t } = useTranslation('requests');
  const now = useServerNow();
  const state = stateAt(request, now);
  const count = daysLeft(request.dueAt, now);
  return (
    <Row wrap>
      <Chip {...LOOKS[state]} label={t(`states.${state}`)} />
      {isOpen(state) && (
        <Chip
          tone={count <= URGENT_DAYS ? 'warning' : 'neutral'}
          icon="clock-outline"
          label={count > 0 ? t('marks.daysLeft', { count }) : t('marks.dueToday')}
        />
      )}
      {marksOf(request, isOpen(state))
        .filter(Boolean)
        .map((mark) => (
          <Chip key={mark} {...LOOKS[mark]} label={t(`marks.${mark}`)} />
        ))}
    </Row>
  );
};

export default RequestChips;
