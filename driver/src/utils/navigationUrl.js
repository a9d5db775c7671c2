// Brackets end the label in a geo: link, and encodeURIComponent leaves them alone.
const encode = (text) => encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** The link that opens a navigation app. The coordinates are the destination and the address only its label. */
export const navigationUrl = ({ lat, lng, address }, { apple }) =>
  apple ? `maps://?ll=${lat},${lng}&q=${encode(address)}` : `geo:${lat},${lng}?q=${lat},${lng}(${encode(address)})`;
