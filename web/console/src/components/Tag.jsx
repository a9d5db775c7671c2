import { STATE_WORDS } from '@route-manager/core/results';
import { tones } from '@route-manager/core/tokens';
import {
  alertCircle,
  calendarOutline,
  checkmarkCircle,
  closeCircle,
  flash,
  location,
  timeOutline,
} from 'ionicons/icons';
import { Icon } from './Icon.jsx';

const NOT_DELIVERED = { tone: 'warning', icon: calendarOutline };
const LOOKS = {
  ahead: { tone: 'neutral', icon: timeOutline },
  at_door: { tone: 'active', icon: location },
  owed: { tone: 'error', icon: alertCircle },
  delivered: { tone: 'success', icon: checkmarkCircle },
  cancelled: { tone: 'neutral', icon: closeCircle },
};

export const Tag = ({ tone, icon, label }) => (
  <span className="tag" style={{ color: tones[tone].text, background: tones[tone].ground }}>
    <Icon icon={icon} size={14} />
    {label}
  </span>
);

/** The state of a stop, or of an order in a list. */
export const StateTag = ({ state, label = STATE_WORDS[state] }) => (
  <Tag {...(LOOKS[state] ?? NOT_DELIVERED)} label={label} />
);

export const UrgentTag = () => <Tag tone="urgent" icon={flash} label="Urgent" />;
