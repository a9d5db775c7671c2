// The bundled font files that MapLibre draws labels from. Each is fetched only if a label needs it, and other scripts
// fall back to the device's fonts.
import cyrillic from '@fontsource/inter/files/inter-cyrillic-500-normal.woff2';
import greek from '@fontsource/inter/files/inter-greek-500-normal.woff2';
import latin from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latinExt from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import vietnamese from '@fontsource/inter/files/inter-vietnamese-500-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { MAP_FONT } from './font-name.js';

export const fontFaces = {
  [MAP_FONT[0]]: Object.entries({ latin, 'latin-ext': latinExt, vietnamese, greek, cyrillic }).map(([subset, url]) => ({
    url: new URL(url, location.href).href,
    'unicode-range': ranges[subset].split(','),
  })),
};
