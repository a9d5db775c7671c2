// The page's icons, by the names that its wording uses. Each is text that ends in an SVG.
export {
  cafe,
  calendar,
  call as phone,
  checkmark,
  close,
  cloudOffline,
  cube,
  home,
  hourglass,
  informationCircle,
  location,
  mail as email,
  navigate,
  pause,
  radio,
  search,
  time,
} from 'ionicons/icons';

// Ionicons has no van.
export const van = `<svg viewBox="0 0 24 24"><path fill-rule="evenodd" d="M3.5 4.5A2.5 2.5 0 0 0 1 7v8.5a2 2 0 0 0 2 2h.1a3.4 3.4 0 0 1 6.8 0h4.2a3.4 3.4 0 0 1 6.8 0h.1a2 2 0 0 0 2-2v-2.7a3 3 0 0 0-.5-1.7l-3.5-5.3a3 3 0 0 0-2.5-1.3Zm11 2.3h1.8a1 1 0 0 1 .8.4l2.6 3.9h-4.4a.8.8 0 0 1-.8-.8Z"/><circle cx="6.5" cy="17.6" r="2.3"/><circle cx="17.5" cy="17.6" r="2.3"/></svg>`;
