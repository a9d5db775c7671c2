// The design tokens of the phone app, the customer's page, the emails and the console.
export const colors = {
  /** Buttons, links and the active tab. */
  brand: '#213EA7',
  /** Icons, selected borders and map lines. */
  accent: '#2F58EE',
  page: '#F3F3F6',
  surface: '#FFFFFF',
  hairline: '#E2E6EF',
  tint: '#EAEEFF',
  tintBorder: '#CBD7FB',
  inputBorder: '#7C859C',
  text: '#171C30',
  muted: '#555E74',
  onBrand: '#FFFFFF',
  onBrandMuted: '#CBD6FF',
};

/** Text and ground pairs. Each has a contrast of at least 4.5. */
export const tones = {
  neutral: { text: colors.muted, ground: colors.page },
  info: { text: colors.brand, ground: colors.tint },
  active: { text: colors.onBrand, ground: colors.brand },
  success: { text: '#17652E', ground: '#E7F4EA' },
  warning: { text: '#725000', ground: '#FDF6E5' },
  error: { text: '#AB2533', ground: '#FBE9EB' },
  urgent: { text: '#FFFFFF', ground: '#AB2533' },
};

/** A status always shows with an icon (an Ionicons name) and a word. */
export const statusLooks = {
  Pending: { label: 'Pending', icon: 'time-outline', tone: 'neutral' },
  CheckedIn: { label: 'Checked in', icon: 'location', tone: 'active' },
  Completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'success' },
  Rescheduled: { label: 'Rescheduled', icon: 'calendar-outline', tone: 'warning' },
};

export const radii = { small: 10, medium: 16, card: 18, large: 20, sheet: 28, round: 999 };
export const fontSizes = { caption: 13, body: 15, lead: 17, title: 18, headline: 22, figure: 26, display: 30 };
/** Headings are in DM Sans, and all else in Inter. Letter spacing is a share of the font's size. */
export const headings = { fontFamily: 'DM Sans', fontWeight: 800, letterSpacing: -0.02 };
export const touchTarget = 48;
