import multipart from '@fastify/multipart';
import { LIMITS } from '@route-manager/core/limits';
import { number, phoneStamp, requiredText } from '@route-manager/core/schemas/fields';
import { z } from 'zod';
import { megabytes, parseOrRefuse, Refusal, refusal } from '../errors.js';
import { byId, proofShape } from '../http/shapes.js';
import { proofFile, saveProof } from './proofs.js';

const FORM_BYTES = 64 * 1024;
const tooLarge = () => refusal.tooLarge('The file', megabytes(LIMITS.proofFileBytes));

const numeric = (rule) => z.coerce.number('must be a number').pipe(rule).optional();
const file = z.custom(Buffer.isBuffer, 'is required').meta({ type: 'string', format: 'binary' });
const proof = z.object({ ...phoneStamp, stopId: requiredText(), attempt: numeric(number(0, 1e6).int()) });

const proofInput = z.discriminatedUnion(
  'kind',
  [
    proof.extend({ kind: z.literal('signature'), signerName: requiredText(), file }),
    proof.extend({ kind: z.literal('photo'), file }),
    proof.extend({ kind: z.literal('note'), text: requiredText(LIMITS.noteChars) }),
    // A recorder that is told to stop at the limit runs over by a moment.
    proof.extend({ kind: z.literal('voice'), durationSec: numeric(number(0, LIMITS.voiceSec + 0.99)), file }),
  ],
  'must be signature, photo, note or voice',
);

async function readForm(request) {
  if (Number(request.headers['content-length']) > LIMITS.proofFileBytes + FORM_BYTES) throw tooLarge();
  const form = new Map();
  try {
    for await (const part of request.parts()) {
      // Forms send each line break as two characters, which must not push a full note over its limit.
      form.set(part.fieldname, part.file ? await part.toBuffer() : String(part.value).replaceAll('\r\n', '\n'));
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal(400, 'bad_form', `The multipart form can't be read: ${error.message}.`);
  }
  return Object.fromEntries(form);
}

export default async function proofRoutes(app, services) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.proofFileBytes, files: 1, fields: 20, fieldSize: FORM_BYTES },
  });

  app.post(
    '/proofs',
    {
      config: { access: 'driver', documentedBody: proofInput },
      schema: {
        tags: ['driver'],
        summary: 'Upload a signature, photo, note or recording. Safe to repeat',
        consumes: ['multipart/form-data'],
        response: { 200: z.object({ proof: proofShape }) },
      },
    },
    async (request) => {
      const fields = parseOrRefuse(proofInput, await readForm(request));
      return { proof: await saveProof(services, request.user, { ...fields, at: request.correctTime(fields.at) }) };
    },
  );

  app.get(
    '/proofs/:id/file',
    {
      config: { access: 'user' },
      schema: { tags: ['stops'], summary: "A proof's file, as it was uploaded", params: byId },
    },
    async ({ user, params }, reply) => {
      const { bytes, contentType } = await proofFile(services, user, params.id);
      reply.type(contentType).headers({
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
      });
      return bytes;
    },
  );
}
