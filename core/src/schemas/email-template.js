import { z } from 'zod';
import { requiredText } from './fields.js';

export const emailTemplate = z.object({ subject: requiredText(), body: requiredText(5000) });
