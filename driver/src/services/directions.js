// Links that start driving directions. The coordinates are the destination, so that a dropped pin works, and the address
// goes along as its label where the app has a field for one.
const LINKS = {
  apple: (place, label) => `https://maps.apple.com/?daddr=${place}&dirflg=d&q=${label}`,
  // Android offers this to each installed navigation app, where a geo: link would show only a pin.
  android: (place, label) => `google.navigation:q=${place}&mode=d&title=${label}`,
  google: (place) =>
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}&travelmode=driving&dir_action=navigate`,
  waze: (place) => `https://waze.com/ul?ll=${encodeURIComponent(place)}&navigate=yes`,
};

/** `app` is the driver's choice of 'phone', 'google' or 'waze', and `system` is 'apple' or 'android'. */
export const directionsUrl = ({ lat, lng, address }, app, system) =>
  LINKS[app === 'phone' ? system : app](`${lat},${lng}`, encodeURIComponent(address));
