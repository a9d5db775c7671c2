// How people write, shorten and pad addresses. The words here are lower case, with no accents.

/** Each abbreviation's meanings, the likeliest at the end of a name first. */
export const ABBREVIATIONS = new Map(
  `st street saint sankt sint, str strasse straat strada street, ave avenue, av avenue avenida avinguda, avda avenida,
  rd road, dr drive doctor doutor docteur, ln lane, pl place plaza platz plein plac, ct court, blvd boulevard,
  bd boulevard, bvd boulevard, bld boulevard, pkwy parkway, pky parkway, hwy highway, fwy freeway, expy expressway,
  tpke turnpike, ter terrace, terr terrace, tce terrace, cir circle, cres crescent, cr crescent, cl close calle,
  sq square, gdns gardens, gr grove, pde parade, trl trail, aly alley, wy way, plz plaza, xing crossing, hts heights,
  pk park, mt mount, ft fort, pt point, ctr center centre, ext extension, rte route, jr junior, n north, s south sao san,
  e east, w west, ne northeast, nw northwest, se southeast, sw southwest, ste sainte, sta santa, sto santo, r rua rue,
  ch chemin, imp impasse, fbg faubourg, c calle carrer, ctra carretera, pza plaza piazza, v via, tv travessa,
  trav travessa, pc praca, lg largo, estr estrada, ul ulica ulitsa, al aleja alameda, 1 first, 2 second, 3 third,
  4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth, 11 eleventh, 12 twelfth`
    .split(',')
    .map((entry) => entry.trim().split(' '))
    .map(([short, ...meanings]) => [short, meanings]),
);

/** Endings of one-word names and how they are cut short, as in Hauptstr. and Annank. */
export const ENDINGS = [
  ['strasse', 'str'],
  ['straat', 'str'],
  ['platz', 'pl'],
  ['plein', 'pl'],
  ['laan', 'ln'],
  ['gasse', 'g'],
  ['gatan', 'g'],
  ['gata', 'gt'],
  ['gade', 'g'],
  ['vagen', 'v'],
  ['veien', 'vn'],
  ['katu', 'k'],
  ['kuja', 'kj'],
  ['tie', 't'],
];

const setOf = (words) => new Set(words.split(/\s+/));

/** Small words that are often left out of a name. */
export const PARTICLES = setOf('the of de du des d l da do das dos del della di la le les el van von der den');

/** Words that make one street another: Park Road is not Park Road North. */
export const STREET_WORDS = setOf(`street avenue road drive lane place court boulevard parkway highway freeway
  expressway turnpike terrace circle crescent close square gardens grove parade trail alley way plaza row walk mews
  extension north south east west northeast northwest southeast southwest rue rua calle via avenida travessa strasse`);

/** What may follow a house number and still be part of it. */
export const NUMBER_SUFFIX = /^([a-z]|bis|ter|quater|rear)$/;

const FLAT = 'apt|apto|appt|apartment|appartement|flat|unit|suite|ste|room|rm|bldg|building|whg|wohnung|lgh|as|bte';
const FLOOR = 'floor|fl|level|etage|krs|og|piso|andar';

/** The parts of an address that say where in the building. */
export const INDOORS = [
  new RegExp(`\\b(${FLAT}|${FLOOR})\\b[.\\s#]*([a-z]?-?\\d{1,4}-?[a-z]?|[a-z])\\b`, 'g'),
  new RegExp(`\\b(\\d{1,3}(st|nd|rd|th|er|eme|e|o|\\.)?|ground|first|second|third|top)\\s*(${FLOOR})\\b`, 'g'),
  /(?<=^\s*\d.*)#\s*[\w-]+/g,
];

const NUMBER_FIRST = 'AU CA FR GB GG HK IE IL IM IN JE KE LK LU MA MC MY NG NZ PH PK PR SG TH US VN ZA'.split(' ');

export const isNumberFirst = (country) => NUMBER_FIRST.includes(country);

/** An address as the map's country writes it. */
export function labelOf(street, { number, town, postcodes = '[]' }, country) {
  const inOrder = (...two) => (isNumberFirst(country) ? two : two.reverse()).filter(Boolean).join(' ');
  return [inOrder(number, street), inOrder(town, JSON.parse(postcodes)[0])].filter(Boolean).join(', ');
}
