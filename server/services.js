// Builds the server's parts, each given those before it. Tests and the demo hand in their own clock and mailer.
import { createBus } from './db/bus.js';
import { createJobs } from './db/jobs.js';
import { openDatabase } from './db/open.js';
import { createLearning } from './learning/index.js';
import { createMail } from './mail/index.js';
import { createMaps } from './maps/index.js';
import { createPlans } from './plans/index.js';
import { createFileStore } from './proofs/file-store.js';
import { createTracking } from './tracking/index.js';

const PARTS = {
  bus: ({ config, log }) => createBus(config, log),
  files: ({ config }) => createFileStore(config),
  maps: createMaps,
  learning: createLearning,
  mail: createMail,
  tracking: createTracking,
  plans: createPlans,
};

export async function createServices({ config, log, publicUrl, now = Date.now, mailer }) {
  const db = await openDatabase(config, (error) => log.warn({ err: error }, 'A database connection broke'));
  const services = { config, log, publicUrl, now, mailer, db, jobs: createJobs({ db, now, log }) };

  services.close = async () => {
    await services.jobs.close();
    for (const name of Object.keys(PARTS).reverse()) await services[name]?.close?.();
    await db.destroy();
  };

  try {
    for (const [name, create] of Object.entries(PARTS)) services[name] = await create(services);
  } catch (error) {
    await services.close();
    throw error;
  }
  return services;
}
