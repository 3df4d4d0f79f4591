import { number, object, string, type InferType } from 'yup';

import { isSecureUrl } from '../protocol/secure-url';

const integerSchema = number().typeError('${path} must be an integer').integer();

const requiredWithStripeSchema = string().when('STRIPE_SECRET_KEY', {
  is: Boolean,
  then: (schema) => schema.required('${path} is required when STRIPE_SECRET_KEY is set'),
});

const settingsSchema = object({
  DATABASE_URL: string().required(
    'DATABASE_URL is required, as in postgres://user:password@localhost/meters',
  ),
  DATABASE_POOL_SIZE: integerSchema.min(1).default(10),
  HOST: string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(8080),
  WEB_DIRECTORY: string(),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info']).default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: integerSchema.min(0).default(25),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  TOKEN_REQUESTS_PER_MINUTE: integerSchema.min(1).default(600),
  ADDRESS_REQUESTS_PER_MINUTE: integerSchema.min(1).default(1200),
  ADDRESS_PAYMENT_REQUESTS_PER_MINUTE: integerSchema.min(1).default(60),
  ADDRESS_UPLOAD_MEGABYTES_PER_DAY: integerSchema.min(1).max(1_000_000).default(2048),
  STRIPE_SECRET_KEY: string(),
  STRIPE_WEBHOOK_SECRET: requiredWithStripeSchema,
  PUBLIC_URL: requiredWithStripeSchema.test(
    'secure',
    'PUBLIC_URL must be an HTTPS URL, or an HTTP URL on loopback',
    (url) => url === undefined || isSecureUrl(url),
  ),
});

export type Settings = InferType<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value);
  return settingsSchema.validateSync(Object.fromEntries(variables), { stripUnknown: true });
}
