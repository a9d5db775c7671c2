import { LIMITS } from '@route-manager/core/limits';
import { date, id, number, requiredText, timeOfDay } from '@route-manager/core/schemas/fields';
import { simulationChanges } from '@route-manager/core/schemas/simulation';
import { z } from 'zod';
import { findOwned } from '../db/owned.js';
import { routeOptions } from '../http/guard.js';
import { byId } from '../http/shapes.js';
import { ensureLivePlan } from '../record/writes.js';
import { closePlan } from './closing.js';
import { routeOfStop } from './day.js';
import { dispatchPlan } from './dispatch.js';
import { handOver, proposeHandOver, proposeReopen } from './hand-over.js';
import { insertOrder, proposeInsertion } from './insert.js';
import { moveStop } from './move.js';
import { startOptimizing } from './replan.js';
import * as shapes from './shapes.js';
import { copyPlan, deleteSimulation, editSimulation, listSimulations } from './simulations.js';
import { summarize } from './summary.js';
import { changeVehicleDay, setDriver } from './vehicle-day.js';
import { viewPath, viewPlan, viewProgress } from './view.js';

const route = (summary, schema) =>
  routeOptions('plans')('planner', summary, { params: byId, response: { 200: shapes.planShape }, ...schema });

const optionalBody = (fields) => z.object(fields).partial().nullish();
const counted = number(1, 2 ** 31 - 1).int('must be a whole number');
const van = { routeId: id.nullish(), vehicleId: id.nullish().describe('For a vehicle that has no route yet') };

const aboard = z.boolean('must be true or false').nullish().describe('Its parcel is in the van already');
const changed = { 200: shapes.withChanges(shapes.planShape) };

const handedOver = z.object({
  vehicleId: id,
  toVehicleId: id.nullish().describe('By default, the cheapest'),
  stopIds: z.array(id).min(1).max(LIMITS.planOrders).nullish().describe('By default, all of its Pending stops'),
});

export default async function planRoutes(app, services) {
  // Every action takes `(services, orgId, id, input)`, where `input` is the body with the path's other parameters.
  const calling = (action) => (request) => {
    const { id: subjectId, ...params } = request.params;
    return action(services, request.user.orgId, subjectId, { ...request.body, ...params });
  };

  /** Replies with the plan as it then stands. An action on anything but that plan returns the plan's id. */
  const thenView =
    (action, status = 200) =>
    async (request, reply) => {
      const planId = (await calling(action)(request)) ?? request.params.id;
      reply.code(status);
      return viewPlan(services, request.user.orgId, planId);
    };

  /** The same, with what the action changed. `planIdOf` finds the plan of an action on a stop. */
  const thenSummarize =
    (action, planIdOf = async (orgId, planId) => (await findOwned(services.db, 'plans', orgId, planId)).id) =>
    async (request) => {
      const { orgId } = request.user;
      const planId = await planIdOf(orgId, request.params.id);
      const { changes } = await summarize(services, { planId }, () => calling(action)(request));
      return { ...(await viewPlan(services, orgId, planId)), changes };
    };

  app.post(
    '/plans',
    route("A date's live plan, made if it is missing", { params: z.object({}), body: z.object({ date }) }),
    thenView(async ({ db }, orgId, _id, input) => (await ensureLivePlan(db, orgId, input.date)).id),
  );

  app.get('/plans/:id', route('A plan with its routes, totals and unassigned orders'), calling(viewPlan));

  app.get(
    '/plans/:id/progress',
    route('How far optimizing has come', { response: { 200: shapes.progressShape } }),
    calling(viewProgress),
  );

  app.get(
    '/plans/:id/routes/:routeId/path',
    route("A route's line along the streets", {
      params: byId.extend({ routeId: z.string() }),
      response: { 200: shapes.pathShape },
    }),
    calling(viewPath),
  );

  app.post(
    '/plans/:id/optimize',
    route('Start optimizing. After dispatch, this changes as little as will do', {
      body: optionalBody({ timeLimitSec: number(0.1, LIMITS.optimizeSec), goal: shapes.goalShape }),
      response: { 202: shapes.progressShape },
    }),
    async (request, reply) => {
      await calling(startOptimizing)(request);
      reply.code(202);
      return calling(viewProgress)(request);
    },
  );

  app.post(
    '/plans/:id/proposals',
    route('What adding an order would cost each vehicle. Changes nothing', {
      body: z.object({ orderId: id, aboard }),
      response: { 200: shapes.proposalsShape },
    }),
    calling(proposeInsertion),
  );

  app.post(
    '/plans/:id/hand-over/proposals',
    route("What taking a vehicle's stops would cost each other one. Changes nothing", {
      body: handedOver,
      response: { 200: shapes.takersShape },
    }),
    calling(proposeHandOver),
  );

  app.post(
    '/plans/:id/dispatch',
    route('Send the routes to their drivers', { body: optionalBody({ planVersion: counted }) }),
    thenView(dispatchPlan),
  );

  app.post(
    '/plans/:id/insert',
    route('Add an order where it does least harm. With no route named, the cheapest takes it', {
      body: z.object({ orderId: id, aboard, ...van }),
      response: changed,
    }),
    thenSummarize(insertOrder),
  );

  app.post(
    '/plans/:id/hand-over',
    route("Give a vehicle's Pending stops to another, which drives to their parcels first", {
      body: handedOver.extend({
        offRoad: z.boolean().optional().describe('Take the vehicle off the road. By default, when no stops are named'),
      }),
      response: changed,
    }),
    thenSummarize(handOver),
  );

  app.patch(
    '/plans/:id/vehicles/:vehicleId',
    route("Change a vehicle for the plan's date alone. Null goes back to the usual", {
      params: byId.extend({ vehicleId: z.string() }),
      body: z
        .object({
          offRoad: z.boolean(),
          shiftStart: timeOfDay.nullable(),
          shiftEnd: timeOfDay.nullable(),
          driverId: id.nullable(),
        })
        .partial(),
    }),
    thenView(changeVehicleDay),
  );

  app.post('/plans/:id/close', route('Close a plan, and send what is left to "Needs new date"'), thenView(closePlan));

  app.post(
    '/stops/:id/move',
    route('Move a Pending stop within its route or to another', {
      body: z
        .object({ ...van, seq: counted, planVersion: counted })
        .refine((move) => move.routeId || move.vehicleId, { path: ['routeId'], error: 'or vehicleId is required' }),
      response: changed,
    }),
    thenSummarize(moveStop, async (orgId, stopId) => (await routeOfStop(services.db, orgId, stopId)).planId),
  );

  app.post(
    '/stops/:id/reopen/proposals',
    route('What reopening a stop on each other vehicle would cost. Changes nothing', {
      response: { 200: shapes.takersShape },
    }),
    calling(proposeReopen),
  );

  app.patch('/routes/:id', route("Set a route's driver", { body: z.object({ driverId: id }) }), thenView(setDriver));

  app.patch(
    '/simulations/:id',
    route("Add to or remove from a simulation's vehicles and orders", { body: simulationChanges }),
    thenView(editSimulation),
  );

  app.post(
    '/plans/:id/simulations',
    route('Copy a plan as a simulation', {
      body: optionalBody({ name: requiredText() }),
      response: { 201: shapes.planShape },
    }),
    thenView(copyPlan, 201),
  );

  app.get(
    '/plans/:id/simulations',
    route("The simulations of a plan's date", { response: { 200: shapes.simulationsShape } }),
    calling(listSimulations),
  );

  app.delete(
    '/simulations/:id',
    route('Delete a simulation', { response: { 204: z.undefined() } }),
    async (request, reply) => {
      await calling(deleteSimulation)(request);
      return reply.code(204).send();
    },
  );
}
