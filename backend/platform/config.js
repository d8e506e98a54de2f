import path from 'node:path';
import * as z from 'zod';

/** A reason not to start, in words for the operator. */
export class StartError extends Error {}

const count = (fallback) => z.coerce.number().int().positive().default(fallback);

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'List addresses or CIDR ranges, with commas.');
const networks = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .pipe(z.array(network));
const url = (protocol, example) => z.url({ protocol, error: `Give a URL such as ${example}` }).optional();

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST/DATABASE'),
  DATABASE_CONNECTIONS: count(10),
  ENCRYPTION_KEY: z.string().optional(),
  SMTP_URL: url(/^smtps?$/, 'smtp://USER:PASSWORD@HOST:587'),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: url(/^https?$/, 'https://meters.example.com'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY: networks.optional(),
  TILE_URL: url(/^https?$/, 'https://tiles.example.com/{z}/{x}/{y}.png'),
  TILE_CREDIT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ACCESS_TOKEN_SECONDS: count(900),
  REQUESTS_PER_MINUTE: count(3000),
  SIGN_INS_PER_HOUR: count(20),
  SOCKETS_PER_USER: count(20),
});

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

export const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

/** Reads the settings from the environment: `DATA_DIR` becomes `config.dataDir`. An empty value is no value. */
export function readConfig(env) {
  const { data, error } = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (error) throw new StartError(error.issues.map(({ path: [name], message }) => `${name}: ${message}`).join('\n'));
  const config = Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value]));
  return {
    ...config,
    dataDir: path.resolve(config.dataDir),
    publicUrl: config.publicUrl && new URL(config.publicUrl).origin,
  };
}
