import { userChanges, userInput } from '@route-manager/core/schemas/user';
import { z } from 'zod';
import { routeOptions } from '../http/guard.js';
import { byId, userShape } from '../http/shapes.js';
import { insertUser, listUsers, newUser, updateUser } from './users.js';

const route = routeOptions('users');

export default async function userRoutes(app, { db, now }) {
  app.get(
    '/users',
    route('planner', "The org's users", { response: { 200: z.object({ users: z.array(userShape) }) } }),
    async ({ user }) => ({ users: await listUsers(db, user.orgId) }),
  );

  app.post(
    '/users',
    route('admin', 'Add a user', { body: userInput, response: { 201: userShape } }),
    async ({ user, body }, reply) => {
      reply.code(201);
      return insertUser(db, await newUser(body, user.orgId, now()));
    },
  );

  app.patch(
    '/users/:id',
    route('admin', 'Edit a user. Deactivating them or setting a password ends their sessions', {
      params: byId,
      body: userChanges,
      response: { 200: userShape },
    }),
    ({ user, params, body }) => updateUser(db, { orgId: user.orgId, id: params.id }, body),
  );
}
