import { date } from '@route-manager/core/schemas/fields';
import { z } from 'zod';
import { orderShape } from '../http/shapes.js';
import { FIELDS } from './columns.js';
import { ENCODINGS } from './encodings.js';
import { STATUSES } from './import-orders.js';

const field = z.enum(FIELDS.map((each) => each.field));

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.issues.push({ code: 'custom', input: text, message: 'must be JSON, such as {"customerName":"Nom"}' });
    return z.NEVER;
  }
}

export const importOptions = z
  .object({
    date: date.describe('For rows that give none. Today by default.'),
    preview: z.stringbool().describe('Store nothing'),
    progress: z.stringbool().describe('Reply with lines of JSON: {progress} many times, then {result} or {error}'),
    dateOrder: z.enum(['dmy', 'mdy'], 'must be dmy or mdy'),
    decimalMark: z.enum(['point', 'comma'], 'must be point or comma'),
    clock: z.enum(['12', '24'], 'must be 12 or 24').describe('How to read times that have no am or pm'),
    encoding: z.enum(Object.keys(ENCODINGS), `must be one of ${Object.keys(ENCODINGS).join(', ')}`),
    sheet: z.string().describe("The name of a workbook's sheet"),
    columns: z
      .string()
      .transform(parseJson)
      .pipe(z.partialRecord(field, z.string().nullable(), `must map headers to ${field.options.join(', ')}`))
      .describe('JSON, from field to header. Null leaves a field out; fields not named are matched by name.'),
  })
  .partial();

const problem = z.object({
  level: z.enum(['error', 'warning', 'notice']),
  field: field.nullable(),
  column: z.string().nullable(),
  message: z.string(),
});

const choices = z.array(z.object({ value: z.string(), label: z.string() }));
const assumption = z.object({ option: z.string(), label: z.string(), value: z.string(), message: z.string(), choices });

const question = z.object({
  code: z.string(),
  option: z.string(),
  message: z.string(),
  choices,
});

const coordinate = z.number().nullable();
const rowOrder = orderShape
  .omit({ needsNewDate: true, cancelledAt: true, createdAt: true })
  .extend({ lat: coordinate, lng: coordinate })
  .partial();

const row = z.object({
  line: z.number(),
  status: z.enum(STATUSES),
  order: rowOrder,
  problems: z.array(problem),
  building: z.string().optional().describe('Of a row that needs a pin: its address without the flat'),
});

export const importShape = z.object({
  imported: z.number(),
  counts: z.record(z.enum(STATUSES), z.number()),
  headers: z.array(z.string()),
  columns: z.partialRecord(field, z.string()),
  ignored: z.array(z.string()),
  fields: z.array(z.object({ field, label: z.string(), required: z.boolean() })),
  remembered: z.boolean().describe('Columns were chosen for these headers before, and that choice was used'),
  assumptions: z.array(assumption).describe('How the file was read, where an option can say otherwise'),
  questions: z.array(question).describe('In a preview only. While there are any, there are no rows.'),
  rows: z.array(row),
});
