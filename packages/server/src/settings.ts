import { z } from 'zod';

import { invalid } from '@home-equipment/data/refusal';

export type Environment = Record<string, string | undefined>;

export const webAddress = z.url({ protocol: /^https?$/ });
const count = z.coerce.number().int().min(1);

export const serverSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4280),
  DATA_DIR: z.string().default('home-equipment-data'),
  PUBLIC_URL: webAddress.transform(url => new URL(url).origin).optional(),
  TRUSTED_PROXIES: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  READER_WORKERS: count.optional(),
  READER_THREADS: count.optional(),
  READER_QUEUE_LIMIT: count.optional(),
});

export type Settings = z.infer<typeof serverSettings>;

/** An empty variable counts as unset, as container tools often leave one. */
export function readSettings<Values>(
  schema: z.ZodType<Values>,
  env: Environment,
): Values {
  const given = Object.entries(env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    `Check the settings. ${invalid(result.error.issues).message}`,
  );
}
