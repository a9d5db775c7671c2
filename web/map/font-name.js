/** The `text-font` of any symbol layer added to the map. */
export const MAP_FONT = ['Inter Medium'];
