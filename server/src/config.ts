import { z } from 'zod';
import { StartupError } from './utils/startup.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;

const requiredString = z.string({ error: 'is required' }).min(1, 'is required');
const httpsUrl = requiredString.pipe(z.url({ protocol: /^https$/, error: 'must be an https URL' }));
const commaSeparatedList = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const processEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MEDIA_DIRECTORY: requiredString,
});

export const productionEnvironmentSchema = processEnvironmentSchema.extend({
  PUBLIC_URL: httpsUrl,
  TOKEN_SECRET: requiredString.refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH &&
      new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
    `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 48)`,
  ),
  OIDC_ISSUER: httpsUrl,
  OIDC_CLIENT_ID: requiredString,
  OIDC_CLIENT_SECRET: requiredString,
  APP_REDIRECT_URIS: commaSeparatedList.prefault('conclave://auth'),
  EMBED_HOSTS: commaSeparatedList.prefault(''),
  TERMS_URL: httpsUrl,
  PRIVACY_URL: httpsUrl,
  SUPPORT_EMAIL: requiredString.pipe(z.email('must be an email address')),
});

/** Throws a one-line error that names every missing or invalid variable, and none of the values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
}
