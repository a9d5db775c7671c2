// The replies of the plan calls, for the OpenAPI document.
import { PHASES } from '@route-manager/core/standing';
import { z } from 'zod';
import { fieldsOf, isoTime, orderShape, point, stopShape } from '../http/shapes.js';
import { GOALS } from '../optimizer/cost.js';
import { REASONS } from './refusals.js';

const number = z.number();
const text = z.string();
const vehicle = z.object({ id: text, name: text, capacity: number });
const onDate = vehicle.extend({ shiftStart: text, shiftEnd: text, offRoad: z.boolean() });
const driver = { driverId: text.nullable(), driverName: text.nullable() };
const hypothetical = { hypothetical: z.boolean() };

export const goalShape = z
  .enum(Object.keys(GOALS), 'must be driving, hours or even')
  .describe('Least driving (the default), fewest hours or even workloads');

const totals = z.object({
  km: number,
  minutes: number.describe('From depot to depot, with waiting and service'),
  driveMin: number,
  waitMin: number.optional(),
  vehicles: number,
  stops: number,
  lateStops: number,
  lateMin: number,
  unassigned: number,
});

const stop = stopShape.partial().extend({
  ...fieldsOf(stopShape, ['id', 'routeId', 'orderId', 'seq', 'number', 'status', 'plannedArrival', 'order']).shape,
  etaAt: isoTime.nullable(),
  late: z.boolean().describe('As planned or, once dispatched, as served or expected'),
  lateMin: number,
  pastShift: z.boolean().describe('The van is not expected back from it by the end of its shift'),
});

/** How a dispatched route is going, in the replies of both Plan and Live. */
export const courseShape = z.object({
  phase: z.enum(PHASES),
  hasLeft: z.boolean().describe('It has set off. Tracking at the depot does not count'),
  backAt: isoTime.nullable().describe('About when it will be back, going by its ETAs. Null with no stop ahead'),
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
        collection: point.extend({ vehicleId: text.nullable(), vehicleName: z.string(), stops: z.number() }).nullable(),
      }),
    )
    .describe('The breaks and the collections from the depot or other vans that lie ahead'),
  noBreakDue: z.boolean().describe('Its van has a break, but none falls within the route'),
});

const route = courseShape.partial().extend({
  id: text,
  version: number,
  vehicleId: text,
  vehicle: onDate,
  ...driver,
  depot: point,
  departAt: isoTime,
  returnAt: isoTime,
  shiftEndAt: isoTime,
  distanceKm: number,
  durationMin: number,
  driveMin: number,
  waitMin: number.describe('At doors, for their windows to open'),
  load: number.describe('What has not been delivered'),
  estimated: z.boolean(),
  dispatchedAt: isoTime.nullable(),
  startedAt: isoTime.nullable(),
  finishedAt: isoTime.nullable(),
  cannotGoOn: z.boolean().describe('It has stops ahead, but its van is removed, off the road or past its shift'),
  problems: z.array(z.object({ code: text, message: text, blocking: z.boolean().describe('Stops a dispatch') })),
  stops: z.array(stop),
});

export const progressShape = z.object({
  version: number,
  optimizing: z.object({ phase: z.enum(['roads', 'search']), percent: number }).nullable(),
  optimizeError: text.nullable(),
});

const changed = fieldsOf(stopShape, ['orderId', 'number', 'routeId', 'collectFrom', 'promise']).extend({
  stopId: text,
  customerName: text,
  vehicleName: text,
  fromVehicleName: text.nullable(),
  etaAt: isoTime,
  late: z.boolean(),
  emailed: z.boolean().describe('Its customer will be emailed about this'),
});

const changes = z
  .object({
    added: z.array(changed),
    moved: z.array(changed).describe('To another van, or another place on the route, or with a new window or address'),
    removed: z.array(changed).describe('Edited to another day, or cancelled'),
    toFetch: z.array(changed).describe('Their parcels are now to be collected from the depot or another van'),
    affected: z.array(changed).describe('Other stops that are now late, outside their promise, or due an email'),
  })
  .nullable()
  .describe('What this changed on dispatched routes, if it bore on any');

export const withChanges = (shape) => shape.extend({ changes });

export const planShape = progressShape.extend({
  id: text,
  date: text,
  kind: z.enum(['live', 'simulation']),
  status: z.enum(['draft', 'dispatched', 'closed']),
  goal: goalShape,
  lastGoal: goalShape.describe('The goal that the org last chose for an Optimize'),
  lastOptimize: changes,
  dispatchWarnings: z.array(z.object({ code: z.enum(['shift_over', 'no_mail']), message: text })),
  totalsKm: number,
  totalsMin: number,
  totals,
  estimated: z.boolean().describe('Some travel times are straight-line estimates'),
  shiftsOver: z.boolean().describe('It is dispatched and every shift has ended, so Optimize changes nothing'),
  routes: z.array(route),
  unassigned: z.array(
    z.object({ orderId: text, reason: z.enum(Object.keys(REASONS)), message: text, order: orderShape }),
  ),
  idleVehicles: z.array(onDate.extend(driver)),
  simulation: z
    .object({
      name: text,
      live: totals.describe("The live plan's totals now"),
      baseline: totals.describe(
        "The live plan's totals when it was copied or, once this is optimized, those of its real vehicles and orders planned alike",
      ),
      vehicles: z.array(vehicle.extend(hypothetical)),
      orders: z.array(orderShape.extend(hypothetical)),
    })
    .nullable(),
});

const van = z.object({ routeId: text.nullable(), vehicleId: text, vehicleName: text });

const offer = van.extend({
  addedMin: number,
  addedKm: number,
  addedLateMin: number,
  affected: number.describe('How many of its own stops become late, or fall outside their promise'),
  collects: z.boolean().describe('It has to fetch the parcels, from the depot or another van'),
});
const offers = (fields) =>
  z.object({
    proposals: z.array(offer.extend(fields)).describe('Cheapest first'),
    refused: z.array(van.extend({ reason: text, message: text })),
  });

export const proposalsShape = offers({ seq: number, number, plannedArrival: isoTime, late: z.boolean() });
export const takersShape = offers({ returnAt: isoTime });

export const pathShape = z.object({ line: z.array(z.array(number)).describe('[lng, lat] pairs') });

export const simulationsShape = z.object({
  simulations: z.array(z.object({ id: text, name: text, createdAt: isoTime })),
});
