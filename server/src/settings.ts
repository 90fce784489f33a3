import * as z from 'zod';
import { emailSchema, phoneSchema } from '@chulgo/domain';
import { OperatorError } from './operatorError';

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce.number().int().positive();
const days = z.coerce.number().min(0).max(36_500);
const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges, separated by commas',
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must look like postgres://user:password@host:5432/database',
    ),
  DATABASE_POOL_SIZE: count.default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must look like smtp://host:587',
  }),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n@]+@[^\s@]+$/, 'must be an e-mail address'),
  MEDIA_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_PORT: port.optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(network))
    .optional(),
  RATE_LIMIT_PER_MINUTE: count.default(600),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SUPPORT_EMAIL: emailSchema.optional(),
  SUPPORT_PHONE: phoneSchema.optional(),
  KEEP_ID_CARD_DAYS: days.default(30),
  KEEP_ABANDONED_APPLICATION_DAYS: days.default(30),
  KEEP_CUSTOMER_DATA_DAYS: days.default(365),
  KEEP_UNATTACHED_UPLOAD_DAYS: days.default(1),
  KEEP_SUSPENSION_MARK_DAYS: days.default(365),
});

export interface Settings extends z.infer<typeof settingsSchema> {}
/** The class gives Nest a token, so a service can ask for `Settings` by type. */
export abstract class Settings {}

type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given), {
    error: z.locales.en().localeError,
  });
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name]
      ? `${name} is not valid: ${message}`
      : `${name} is required`;
  });
  throw new OperatorError(problems.join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return read(settingsSchema, environment);
}

/** For the commands that need nothing but the database. */
export function readDatabaseUrl(environment: Environment): string {
  return read(settingsSchema.pick({ DATABASE_URL: true }), environment)
    .DATABASE_URL;
}
