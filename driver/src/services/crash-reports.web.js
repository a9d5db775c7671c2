// The web build may reach no origin but its own server, so its faults go to the browser's console.
export const crashReports = {
  start: () => undefined,
  setUser: () => undefined,
  report: (error) => console.error(error),
};
