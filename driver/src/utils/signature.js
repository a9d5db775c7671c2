// A signature is a list of strokes, each a list of [x, y] points in whole dp.
import { colors } from '@route-manager/core/tokens';

const MIN_INK_DP = 30;
const MARGIN = 12;

export const INK = { color: colors.text, width: 3 };

const lengthOf = (stroke) =>
  stroke.slice(1).reduce((sum, [x, y], i) => sum + Math.hypot(x - stroke[i][0], y - stroke[i][1]), 0);

/** Taps and slips of the thumb are not a signature. */
export const hasRealStroke = (strokes) => strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0) >= MIN_INK_DP;

// The first point is repeated so that a dot, as over an i, shows.
export const pathOf = (strokes) => strokes.map((stroke) => `M${stroke[0]}L${stroke.join(' ')}`).join('');

/** The file that is kept as proof, cropped to the ink. */
export function signatureSvg(strokes) {
  const points = strokes.flat();
  const [[x, width], [y, height]] = [0, 1].map((axis) => {
    const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return [low - MARGIN, high - low + 2 * MARGIN];
  });
  const size = `width="${width}" height="${height}"`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" ${size}>` +
    `<rect x="${x}" y="${y}" ${size} fill="${colors.surface}"/>` +
    `<path d="${pathOf(strokes)}" fill="none" stroke="${INK.color}" stroke-width="${INK.width}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>'
  );
}
