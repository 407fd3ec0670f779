import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an HTTP URL' });
const wholeNumber = (least: number, most = 1e9): z.ZodCoercedNumber =>
  z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .min(least, `must be at least ${least}`)
    .max(most, `must be at most ${most}`);

const configSchema = z.object({
  DATABASE_URL: z
    .string('is not set')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  API_REQUESTS_PER_MINUTE: wholeNumber(1).default(600),
  FEED_NAME: z.string().default('molit'),
  MOLIT_SERVICE_KEY: z.string().trim().optional(),
  MOLIT_BASE_URL: httpUrl.default('https://apis.data.go.kr'),
  MOLIT_REQUESTS_PER_SECOND: wholeNumber(1).default(25),
  MOLIT_TIMEOUT_MS: wholeNumber(1).default(15_000),
  MOLIT_RETRY_DELAY_MS: wholeNumber(1).default(500),
  MOLIT_DAILY_QUOTA: wholeNumber(1).default(10_000),
  MOLIT_QUOTA_RESERVE: wholeNumber(0).default(1000),
  PUSH_RELAY_URL: httpUrl.optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );
  throw new Error(`Bad configuration: ${faults.join('; ')}`);
}
