// Settings come from environment variables, and a wrong one stops the start.
import path from 'node:path';
import { z } from 'zod';
import { UsageError } from './util/errors.js';

const whole = (min, max) => z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));
const url = (protocol) => z.url({ protocol, hostname: /./ });
const webUrl = url(/^https?$/).transform((value) => value.replace(/\/+$/, ''));
const list = (item) =>
  z
    .string()
    .transform((value) => value.split(',').map((part) => part.trim()))
    .pipe(z.array(item));
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const proxies = z.union([
  z.stringbool().transform((on) => on && PRIVATE_NETWORKS),
  list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)])),
]);

/** Each setting's name, its rule, and what it should be. */
export const SETTINGS = {
  PORT: [whole(0, 65535).default(3000), 'a port number (default 3000)'],
  HOST: [z.union([z.ipv6(), z.hostname()]).default('localhost'), 'the address to listen on (default localhost)'],
  PUBLIC_URL: [
    webUrl.refine((value) => URL.canParse(value) && new URL(value).href === `${new URL(value).origin}/`).optional(),
    'the http or https address that users open, with no path, such as https://routes.example.com',
  ],
  DATA_DIR: [z.string().default('data'), 'the folder for the database, proof files and map (default ./data)'],
  DATABASE_URL: [
    z
      .string()
      .regex(/^postgres(ql)?:\/\//)
      .optional(),
    'a postgres:// address (default: SQLite)',
  ],
  SMTP_URL: [url(/^smtps?$/).optional(), 'an smtp:// or smtps:// address (default: no email is sent)'],
  MAIL_FROM: [
    z
      .string()
      .regex(/^[^\r\n]*\w@\w[^\r\n]*$/)
      .optional(),
    "the sender's email address",
  ],
  S3_URL: [webUrl.optional(), "a bucket's http or https address, such as https://s3.example.com/proofs"],
  S3_ACCESS_KEY_ID: [z.string().optional(), "the bucket's access key"],
  S3_SECRET_ACCESS_KEY: [z.string().optional(), "the bucket's secret key"],
  S3_REGION: [z.string().default('us-east-1'), "the bucket's region (default us-east-1)"],
  VALHALLA_URL: [webUrl.optional(), 'the http or https address of your own Valhalla server'],
  TRUST_PROXY: [
    proxies.default(false),
    "true for a proxy on this machine or a private network, or the proxies' addresses",
  ],
  BREADCRUMB_DAYS: [whole(1, 3650).default(30), 'the number of days that GPS points are kept (default 30)'],
  IOS_APP_ID: [
    z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
      .optional(),
    'the team id and bundle id of your iOS build, such as ABCDE12345.com.example.driver',
  ],
  ANDROID_PACKAGE: [
    z
      .string()
      .regex(/^\w+(\.\w+)+$/)
      .optional(),
    'the package name of your Android build',
  ],
  ANDROID_CERT_SHA256: [
    list(z.string().regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i)).default([]),
    "the SHA-256 fingerprints of the Android build's signing certificates, as AB:CD:…, separated by commas",
  ],
  LOG_LEVEL: [
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    'debug, info, warn, error or silent',
  ],
};

const NEEDS = {
  S3_URL: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ANDROID_PACKAGE: ['ANDROID_CERT_SHA256'],
};

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Gives each setting under its name in camel case: `DATA_DIR` is `dataDir`. Values never appear in an error. */
export function readConfig(env = process.env) {
  const config = {};
  const problems = [];
  for (const [name, [rule, meaning]] of Object.entries(SETTINGS)) {
    const result = rule.safeParse(env[name]?.trim() || undefined);
    if (result.success) config[camelCase(name)] = result.data;
    else problems.push(`${name} should be ${meaning}.`);
    const lacking = env[name] ? (NEEDS[name] ?? []).filter((other) => !env[other]) : [];
    for (const other of lacking) problems.push(`${name} needs ${other}, which should be ${SETTINGS[other][1]}.`);
  }
  if (problems.length > 0) throw new UsageError(problems.join('\n'));
  return { ...config, dataDir: path.resolve(config.dataDir) };
}
