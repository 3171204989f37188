import { IconTile } from '../ui';

const LOOKS = {
  'expired-doc': { icon: 'file-clock-outline', tone: 'danger' },
  'not-recyclable': { icon: 'recycle', tone: 'danger' },
  'missing-substance-declaration': { icon: 'flask-outline', tone: 'warning' },
  'component-gap': { icon: 'puzzle-outline', tone: 'warning' },
  'upcoming-deadline': { icon: 'calendar-clock-outline', tone: 'info' },
  supplier: { icon: 'truck-outline', tone: 'violet' },
  'all-clear': { icon: 'check-decagram', tone: 'success' },
  none: { icon: 'clipboard-text-outline', tone: 'neutral' },
};

const StepIcon = ({ ruleId, size }) => (
  <IconTile round size={size} {...(LOOKS[ruleId] ?? LOOKS.none)} />
);

export default StepIcon;
