import { PHASES } from '@route-manager/core/standing';
import { z } from 'zod';
import { isoTime, point } from '../http/shapes.js';

/** How a dispatched route is going, in the replies of both Plan and Live. */
export const courseShape = z.object({
  phase: z.enum(PHASES),
  upcoming: z.array(z.string()).describe('The ids of the open stops, in the order that they will be served'),
  headingStopId: z.string().nullable().describe('The stop that the driver says they are driving to'),
  putOff: z.array(z.string()).describe('The ids of the stops that the driver has left for later'),
  breakUntil: isoTime.nullable(),
  interludes: z
    .array(
      z.object({
        kind: z.enum(['break', 'collection']),
        from: isoTime,
        until: isoTime,
        beforeStopId: z.string().nullable(),
        collection: point.extend({ vehicleName: z.string(), stops: z.number() }).nullable(),
      }),
    )
    .describe('The breaks and the collections from other vans that lie ahead'),
});
