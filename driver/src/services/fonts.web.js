// In a browser Inter comes in one file for each alphabet. The app waits for the Latin ones, in which its own words are
// written, and the browser loads another when a name or an address needs it. DM Sans is Latin only, so in a heading
// the other alphabets are bold Inter.
import Ionicons from '@expo/vector-icons/Ionicons';
import ranges from '@fontsource/inter/unicode.json';
import { fonts } from '../theme';

const FAMILIES = [fonts.regular, fonts.medium, fonts.heading];

// Where two have the same letter, the later one gives it.
const ALPHABETS = {
  'cyrillic-ext': [
    require('@fontsource/inter/files/inter-cyrillic-ext-400-normal.woff2'),
    require('@fontsource/inter/files/inter-cyrillic-ext-600-normal.woff2'),
    require('@fontsource/inter/files/inter-cyrillic-ext-700-normal.woff2'),
  ],
  cyrillic: [
    require('@fontsource/inter/files/inter-cyrillic-400-normal.woff2'),
    require('@fontsource/inter/files/inter-cyrillic-600-normal.woff2'),
    require('@fontsource/inter/files/inter-cyrillic-700-normal.woff2'),
  ],
  greek: [
    require('@fontsource/inter/files/inter-greek-400-normal.woff2'),
    require('@fontsource/inter/files/inter-greek-600-normal.woff2'),
    require('@fontsource/inter/files/inter-greek-700-normal.woff2'),
  ],
  vietnamese: [
    require('@fontsource/inter/files/inter-vietnamese-400-normal.woff2'),
    require('@fontsource/inter/files/inter-vietnamese-600-normal.woff2'),
    require('@fontsource/inter/files/inter-vietnamese-700-normal.woff2'),
  ],
  'latin-ext': [
    require('@fontsource/inter/files/inter-latin-ext-400-normal.woff2'),
    require('@fontsource/inter/files/inter-latin-ext-600-normal.woff2'),
    require('@fontsource/dm-sans/files/dm-sans-latin-ext-800-normal.woff2'),
  ],
  latin: [
    require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
    require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
    require('@fontsource/dm-sans/files/dm-sans-latin-800-normal.woff2'),
  ],
};

function addFace(family, url, descriptors) {
  const face = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(face);
  return face;
}

export function loadFonts() {
  const needed = Object.entries(Ionicons.font).map(([family, url]) => addFace(family, url));
  for (const [alphabet, urls] of Object.entries(ALPHABETS)) {
    const faces = urls.map((url, i) => addFace(FAMILIES[i], url, { unicodeRange: ranges[alphabet] }));
    if (alphabet === 'latin') needed.push(...faces);
  }
  return Promise.all(needed.map((face) => face.load()));
}
