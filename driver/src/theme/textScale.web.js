export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Applies the browser's text size setting, which sizes in pixels would otherwise ignore. */
export const scaledSize = (size, maxScale) => Math.round(size * Math.min(textScale, maxScale));
