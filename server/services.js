// Builds the server's parts from the bottom floor up. Each is handed the plumbing and the parts that it names, so none
// can reach one above it. Tests and the demo hand in their own clock and mailer.
import { createBus } from './db/bus.js';
import { createJobs } from './db/jobs.js';
import { openDatabase } from './db/open.js';
import { createLearning } from './learning/index.js';
import { createMail } from './mail/index.js';
import { createMaps } from './maps/index.js';
import { pick } from './util/collections.js';
import { createPlans } from './plans/index.js';
import { createFileStore } from './proofs/file-store.js';
import { createRecord } from './record/index.js';
import { createTimelines } from './timelines/index.js';
import { createTracking } from './tracking/index.js';

const PLUMBING = ['config', 'log', 'publicUrl', 'now', 'mailConfigured', 'db', 'jobs', 'bus'];

const PARTS = {
  bus: [({ config, log }) => createBus(config, log)],
  files: [({ config }) => createFileStore(config)],
  maps: [createMaps],
  record: [createRecord],
  timelines: [createTimelines, 'maps'],
  tracking: [createTracking, 'record', 'timelines'],
  plans: [createPlans, 'maps', 'record', 'timelines', 'tracking'],
  learning: [createLearning, 'maps', 'timelines'],
  mail: [createMail, 'mailer', 'record', 'timelines', 'tracking'],
};

/** The plumbing, and these parts. */
export const handOut = (services, parts) => pick(services, [...PLUMBING, ...parts]);

export async function createServices({ config, log, publicUrl, now = Date.now, mailer }) {
  const db = await openDatabase(config, (error) => log.warn({ err: error }, 'A database connection broke'));
  const mailConfigured = Boolean(mailer ?? config.smtpUrl);
  const services = { config, log, publicUrl, now, mailer, mailConfigured, db, jobs: createJobs({ db, now, log }) };

  services.close = async () => {
    await services.jobs.close();
    for (const name of Object.keys(PARTS).reverse()) await services[name]?.close?.();
    await db.destroy();
  };

  try {
    for (const [name, [create, ...parts]] of Object.entries(PARTS))
      services[name] = await create(handOut(services, parts));
  } catch (error) {
    await services.close();
    throw error;
  }
  return services;
}
