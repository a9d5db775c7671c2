import { z } from 'zod';
import { STOP_ID_SLOT } from '../custom-button.js';
import { LIMITS } from '../limits.js';
import { emailTemplate } from './email-template.js';
import { email, latitude, longitude, optionalText, requiredText } from './fields.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timezone = requiredText().refine(isTimeZone, 'must be a time zone such as Europe/Paris');

export const customButton = z.object({
  label: requiredText(30),
  urlTemplate: requiredText(2000)
    .refine((url) => /^https?:\/\/\S+$/i.test(url) && URL.canParse(url), 'must be an http or https link')
    .refine((url) => url.includes(STOP_ID_SLOT), `must contain ${STOP_ID_SLOT}`),
});

export const orgChanges = z
  .object({
    name: requiredText(),
    timezone,
    contact: z
      .object({ phone: optionalText(LIMITS.nameChars), email: optionalText(254).pipe(email.nullable()) })
      .partial(),
    units: z.enum(['km', 'mi'], 'must be km or mi'),
    proofPolicy: z.object({ signature: z.boolean(), photo: z.boolean() }).partial(),
    customButton: customButton.nullable(),
    trackingLinks: z.boolean(),
    depot: z
      .object({ lat: latitude, lng: longitude, address: optionalText(LIMITS.addressChars).optional() })
      .nullable(),
    emailTemplate: emailTemplate.nullable(),
    notificationChannel: z.literal('email', 'must be email: SMS is coming soon'),
  })
  .partial();
