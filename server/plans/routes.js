import { LIMITS } from '@route-manager/core/limits';
import { date, id, number, requiredText, timeOfDay } from '@route-manager/core/schemas/fields';
import { simulationChanges } from '@route-manager/core/schemas/simulation';
import { z } from 'zod';
import { findOwned } from '../db/owned.js';
import { byId } from '../http/shapes.js';
import { ensureLivePlan } from '../record/writes.js';
import { closePlan } from './close.js';
import { dispatchPlan, setDriver } from './dispatch.js';
import { handOver, proposeHandOver } from './hand-over.js';
import { insertOrder, proposeInsertion } from './insert.js';
import { moveStop } from './move.js';
import { simulationsOn } from './queries.js';
import { startOptimizing } from './replan.js';
import {
  goalShape,
  pathShape,
  planShape,
  progressShape,
  proposalsShape,
  simulationsShape,
  takersShape,
} from './shapes.js';
import { copyPlan, deleteSimulation, editSimulation } from './simulations.js';
import { changeVehicleDay } from './vehicle-day.js';
import { viewPath, viewPlan, viewProgress } from './view.js';

const route = (summary, schema) => ({
  config: { access: 'planner' },
  schema: { tags: ['plans'], summary, params: byId, response: { 200: planShape }, ...schema },
});

const optionalBody = (fields) => z.object(fields).partial().nullish();
const counted = number(1, 2 ** 31 - 1).int('must be a whole number');
const van = { routeId: id.nullish(), vehicleId: id.nullish().describe('For a vehicle that has no route yet') };

const handedOver = z.object({
  vehicleId: id,
  toVehicleId: id.nullish().describe('By default, the cheapest'),
  stopIds: z.array(id).min(1).max(LIMITS.planOrders).nullish().describe('By default, all of its Pending stops'),
});

function planRoutes(app, services) {
  app.post(
    '/plans',
    route("A date's live plan, made if it is missing", { params: z.object({}), body: z.object({ date }) }),
    async ({ user, body }) =>
      viewPlan(services, user.orgId, (await ensureLivePlan(services.db, user.orgId, body.date)).id),
  );

  app.get('/plans/:id', route('A plan with its routes, totals and unassigned orders'), ({ user, params }) =>
    viewPlan(services, user.orgId, params.id),
  );

  app.get(
    '/plans/:id/progress',
    route('How far optimizing has come', { response: { 200: progressShape } }),
    ({ user, params }) => viewProgress(services, user.orgId, params.id),
  );

  app.get(
    '/plans/:id/routes/:routeId/path',
    route("A route's line along the streets", {
      params: byId.extend({ routeId: z.string() }),
      response: { 200: pathShape },
    }),
    ({ user, params }) => viewPath(services, user.orgId, params.id, params.routeId),
  );

  app.post(
    '/plans/:id/optimize',
    route('Start optimizing. After dispatch, this replans the Pending stops', {
      body: optionalBody({ timeLimitSec: number(0.1, LIMITS.optimizeSec), goal: goalShape }),
      response: { 202: progressShape },
    }),
    async ({ user, params, body }, reply) => {
      await startOptimizing(services, user.orgId, params.id, body ?? {});
      reply.code(202);
      return viewProgress(services, user.orgId, params.id);
    },
  );

  app.post(
    '/plans/:id/proposals',
    route('What adding an order would cost each vehicle. Changes nothing', {
      body: z.object({ orderId: id }),
      response: { 200: proposalsShape },
    }),
    ({ user, params, body }) => proposeInsertion(services, user.orgId, params.id, body.orderId),
  );

  app.post(
    '/plans/:id/hand-over/proposals',
    route("What taking a vehicle's stops would cost each other one. Changes nothing", {
      body: handedOver,
      response: { 200: takersShape },
    }),
    ({ user, params, body }) => proposeHandOver(services, user.orgId, params.id, body),
  );
}

/** Each of these replies with the plan as it then stands. */
function editRoutes(app, services) {
  const thenView =
    (edit) =>
    async ({ user, params, body }) => {
      const planId = await edit(services, user.orgId, params.id, body ?? {});
      return viewPlan(services, user.orgId, planId ?? params.id);
    };

  app.post(
    '/plans/:id/dispatch',
    route('Send the routes to their drivers', { body: optionalBody({ planVersion: counted }) }),
    thenView(dispatchPlan),
  );

  app.post(
    '/plans/:id/insert',
    route("Add an order and replan its route's Pending stops. With no route named, the cheapest takes it", {
      body: z.object({ orderId: id, ...van }),
    }),
    thenView(insertOrder),
  );

  app.post(
    '/plans/:id/hand-over',
    route("Give a vehicle's Pending stops to another, which drives to their parcels first", {
      body: handedOver.extend({
        offRoad: z.boolean().optional().describe('Take the vehicle off the road. By default, when no stops are named'),
      }),
    }),
    thenView(handOver),
  );

  app.patch(
    '/plans/:id/vehicles/:vehicleId',
    route("Change a vehicle for the plan's date alone. Null goes back to the usual", {
      params: byId.extend({ vehicleId: z.string() }),
      body: z.object({ offRoad: z.boolean(), shiftEnd: timeOfDay.nullable(), driverId: id.nullable() }).partial(),
    }),
    async ({ user, params, body }) => {
      await changeVehicleDay(services, user.orgId, params.id, params.vehicleId, body);
      return viewPlan(services, user.orgId, params.id);
    },
  );

  app.post('/plans/:id/close', route('Close a plan, and send what is left to "Needs new date"'), thenView(closePlan));

  app.post(
    '/stops/:id/move',
    route('Move a Pending stop within its route or to another', {
      body: z
        .object({ ...van, seq: counted, planVersion: counted })
        .refine((move) => move.routeId || move.vehicleId, { path: ['routeId'], error: 'or vehicleId is required' }),
    }),
    thenView(moveStop),
  );

  app.patch('/routes/:id', route("Set a route's driver", { body: z.object({ driverId: id }) }), thenView(setDriver));

  app.patch(
    '/simulations/:id',
    route("Add to or remove from a simulation's vehicles and orders", { body: simulationChanges }),
    thenView(editSimulation),
  );
}

function simulationRoutes(app, services) {
  app.post(
    '/plans/:id/simulations',
    route('Copy a plan as a simulation', {
      body: optionalBody({ name: requiredText() }),
      response: { 201: planShape },
    }),
    async ({ user, params, body }, reply) => {
      const copyId = await copyPlan(services, user.orgId, params.id, body?.name);
      reply.code(201);
      return viewPlan(services, user.orgId, copyId);
    },
  );

  app.get(
    '/plans/:id/simulations',
    route("The simulations of a plan's date", { response: { 200: simulationsShape } }),
    async ({ user, params }) => {
      const plan = await findOwned(services.db, 'plans', user.orgId, params.id);
      return { simulations: await simulationsOn(services.db, user.orgId, plan.date) };
    },
  );

  app.delete(
    '/simulations/:id',
    route('Delete a simulation', { response: { 204: z.undefined() } }),
    async ({ user, params }, reply) => {
      await deleteSimulation(services, user.orgId, params.id);
      return reply.code(204).send();
    },
  );
}

export default async function allPlanRoutes(app, services) {
  planRoutes(app, services);
  editRoutes(app, services);
  simulationRoutes(app, services);
}
