// The org's customer email: one template for both emails, with placeholders that are filled in when each is sent.

/** Each placeholder's name, and what it becomes. */
export const EMAIL_PLACEHOLDERS = {
  customerName: "The customer's name",
  orgName: "Your organization's name",
  status: '"is scheduled for Tuesday 9 March" on dispatch, and later "is planned next", "is next" or "is on its way"',
  eta: 'When to expect it, such as "between 10:00 and 11:00 am": the promise on dispatch, and later the estimate',
  window: 'The promised window, such as "10:00 – 11:00 am"',
  date: 'The day of the delivery, such as "Tuesday 9 March"',
  address: 'The delivery address',
  link: 'The tracking link, in the body only. Every email also has a button for it',
};

export const DEFAULT_EMAIL_TEMPLATE = {
  subject: 'Your delivery from {orgName} {status}',
  body: 'Hello {customerName},\n\nYour delivery from {orgName} {status}. We expect to reach you {eta}.',
};

const PLACEHOLDER = /\{([^{}\n]*)\}/;

/** Splits a template into `{ text }` and `{ placeholder }` pieces, in order. */
export const templatePieces = (template) =>
  template.split(PLACEHOLDER).map((piece, i) => (i % 2 === 0 ? { text: piece } : { placeholder: piece }));
