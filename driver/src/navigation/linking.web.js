/** Makes the browser's Back button go back a screen. The address never changes, so a reload always finds the app. */
export const linking = {
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => undefined,
};
