import multipart from '@fastify/multipart';
import { LIMITS } from '@route-manager/core/limits';
import { number, phoneStamp, requiredText } from '@route-manager/core/schemas/fields';
import { HOUR } from '@route-manager/core/time';
import { z } from 'zod';
import { parseOrRefuse } from '../util/errors.js';
import { byId, proofShape } from '../http/shapes.js';
import { proofFile, saveProof } from './proofs.js';
import { FORM_LIMITS, sweepUploads, Upload, withForm } from './upload.js';

const numeric = (rule) => z.coerce.number('must be a number').pipe(rule).optional();
const file = z.custom((value) => value instanceof Upload, 'is required').meta({ type: 'string', format: 'binary' });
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

export default async function proofRoutes(app, services) {
  const { files, now } = services;
  await app.register(multipart, { limits: FORM_LIMITS });

  // Not a timed job, which only one machine would run.
  const sweep = () => sweepUploads(files.incoming, now());
  const sweeping = setInterval(sweep, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(sweeping));
  await sweep();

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
    (request) =>
      withForm(request, files.incoming, async (form) => {
        const fields = parseOrRefuse(proofInput, form);
        return { proof: await saveProof(services, request.user, { ...fields, at: request.correctTime(fields.at) }) };
      }),
  );

  app.get(
    '/proofs/:id/file',
    {
      config: { access: 'user' },
      compress: false,
      schema: { tags: ['stops'], summary: "A proof's file, as it was uploaded", params: byId },
    },
    async ({ user, params }, reply) => {
      const { stream, size, contentType } = await proofFile(services, user, params.id);
      reply.type(contentType).headers({
        ...(size && { 'content-length': size }),
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
      });
      return reply.send(stream);
    },
  );
}
