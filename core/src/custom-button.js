export const STOP_ID_SLOT = '{stopId}';

export const customButtonUrl = (button, stopId) =>
  button.urlTemplate.replaceAll(STOP_ID_SLOT, encodeURIComponent(stopId));
