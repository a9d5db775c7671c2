const collator = new Intl.Collator('en', { numeric: true });

/** In the order that people expect: Van 2 comes before Van 10. */
export const sortedBy = (items, nameOf) => items.toSorted((a, b) => collator.compare(nameOf(a), nameOf(b)));
