import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { OperatorError } from './commands/runCommand';

export type Environment = Record<string, string | undefined>;

/** Who runs this server, as the legal pages name them. */
export interface Operator {
  name: string;
  address: string;
  email: string;
}

export interface Settings {
  operator: Operator;
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin at which phones reach this server, without a trailing slash. */
  publicUrl: string;
  signingSecret: string;
  trustedProxies: string[];
  rateLimitMultiplier: number;
  logLevel: string;
}

export const commaListSchema = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

export const privateKeySchema = z
  .string()
  .overwrite(pem => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, { error: 'Expected a PEM private key' });

const databaseSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

const settingsSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SIGNING_SECRET: z.string().min(32),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email(),
  TRUSTED_PROXIES: commaListSchema.default([]),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates environment variables. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid settings (see docs/settings.md). ${problems.join('; ')}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment): Settings {
  const variables = parseEnvironment(settingsSchema, environment);
  return {
    operator: {
      name: variables.OPERATOR_NAME,
      address: variables.OPERATOR_ADDRESS,
      email: variables.OPERATOR_EMAIL,
    },
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    signingSecret: variables.SIGNING_SECRET,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    logLevel: variables.LOG_LEVEL,
  };
}
