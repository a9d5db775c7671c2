// Text as it is compared and searched, since neither database can ignore accents by itself.

/** The same for spellings that differ only in case, accents, spacing, commas and full stops. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

/** Only letters and digits, with a space for whatever stood between them: "#R-12" is "r 12". */
export const bareWords = (text) =>
  foldText(text)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

export const SEARCHED_FIELDS = ['reference', 'customerName', 'customerEmail', 'customerPhone', 'address', 'barcodes'];

/** What an order is found by. It is stored, so a change here needs a migration. */
export const searchedText = (order) => ` ${bareWords(SEARCHED_FIELDS.flatMap((field) => order[field]).join(' '))} `;
