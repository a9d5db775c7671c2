/** The browser build asks no other site for anything, so it draws the route itself. */
export const loadMapbox = async () => null;
