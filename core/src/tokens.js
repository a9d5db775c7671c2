// The design tokens of the phone app, the customer's page, the emails and the console.
export const colors = {
  brand: '#21665F',
  /** Icons, selected borders and map lines. Too light for text. */
  accent: '#429690',
  surface: '#FFFFFF',
  tint: '#F0F7F6',
  inputFill: '#F2F6F6',
  hairline: '#E8EEEE',
  inputBorder: '#7C8C8B',
  text: '#222222',
  muted: '#5A6665',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E3F1F0',
  cameraGround: '#101817',
};

/** Text and ground pairs. Each has a contrast of at least 4.5. */
export const tones = {
  neutral: { text: '#4A5756', ground: '#EEF3F3' },
  active: { text: colors.onBrand, ground: colors.brand },
  success: { text: '#17693A', ground: '#E3F6EA' },
  warning: { text: '#8A4B00', ground: '#FFF1DC' },
  error: { text: '#B3261E', ground: '#FDECEA' },
  urgent: { text: colors.text, ground: '#FFAB7B' },
};

/** A status always shows with an icon (an Ionicons name) and a word. */
export const statusLooks = {
  Pending: { label: 'Pending', icon: 'time-outline', tone: 'neutral' },
  CheckedIn: { label: 'Checked in', icon: 'location', tone: 'active' },
  Completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'success' },
  Rescheduled: { label: 'Rescheduled', icon: 'calendar-outline', tone: 'warning' },
};

export const radii = { small: 12, medium: 16, large: 20, sheet: 30, round: 999 };
export const fontSizes = { caption: 13, body: 15, lead: 17, title: 20, headline: 24, display: 30 };
export const touchTarget = 48;
