import { z } from 'zod';
import { EMAIL_PLACEHOLDERS, templatePieces } from '../email-template.js';
import { requiredText } from './fields.js';

const usingOnly = (names) => (template, context) => {
  const known = names.map((name) => `{${name}}`).join(', ');
  const pieces = templatePieces(template);
  const unknown = pieces.find(({ placeholder }) => placeholder !== undefined && !names.includes(placeholder));
  if (unknown) context.addIssue(`can't use {${unknown.placeholder}}. It can use ${known}`);
  else if (pieces.some(({ text = '' }) => /[{}]/.test(text)))
    context.addIssue(`has a stray brace. It can use ${known}`);
};

const IN_BODY = Object.keys(EMAIL_PLACEHOLDERS);
// Mail servers write subjects to their logs, and the link is the customer's only key.
const IN_SUBJECT = IN_BODY.filter((name) => name !== 'link');

export const emailTemplate = z.object({
  subject: requiredText()
    .regex(/^[^\r\n]*$/, 'must be one line')
    .superRefine(usingOnly(IN_SUBJECT)),
  body: requiredText(5000).superRefine(usingOnly(IN_BODY)),
});
