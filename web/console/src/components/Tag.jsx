import { statusLooks, tones } from '@route-manager/core/tokens';
import { calendarOutline, checkmarkCircle, flash, location, timeOutline } from 'ionicons/icons';
import { Icon } from './Icon.jsx';

const STATUS_ICONS = {
  'time-outline': timeOutline,
  location,
  'checkmark-circle': checkmarkCircle,
  'calendar-outline': calendarOutline,
};

export const Tag = ({ tone, icon, label }) => (
  <span className="tag" style={{ color: tones[tone].text, background: tones[tone].ground }}>
    <Icon icon={icon} size={14} />
    {label}
  </span>
);

export function StatusTag({ status }) {
  const look = statusLooks[status];
  return <Tag {...look} icon={STATUS_ICONS[look.icon]} />;
}

export const UrgentTag = () => <Tag tone="urgent" icon={flash} label="Urgent" />;
