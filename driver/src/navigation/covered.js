/** On a phone the system's own navigator puts covered screens away, and keeps their scroll positions. */
export const pushedScreenOptions = {};
export const screenLayout = undefined;
