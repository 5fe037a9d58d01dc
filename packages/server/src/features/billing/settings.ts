import { z } from 'zod';

import { webAddress } from '../../settings';

export const billingSettings = z
  .object({
    STORE_PRODUCT_PRO: z.string().default('pro'),
    STORE_PRODUCT_FLEET: z.string().default('fleet'),
    APP_STORE_KEY_FILE: z.string().optional(),
    PLAY_KEY_FILE: z.string().optional(),
    TERMS_URL: webAddress.optional(),
    PRIVACY_URL: webAddress.optional(),
  })
  .refine(
    given =>
      !(given.APP_STORE_KEY_FILE ?? given.PLAY_KEY_FILE) ||
      (given.TERMS_URL && given.PRIVACY_URL),
    'To sell plans, set TERMS_URL and PRIVACY_URL: the stores want both shown beside the prices',
  );

export const appStoreSettings = z.object({
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int(),
  APP_STORE_ROOT_FILE: z.string(),
  // The library's other environments skip the signature check.
  APP_STORE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox'])
    .default('Production'),
  APP_STORE_TESTERS: z
    .string()
    .default('')
    .refine(
      list => !list.includes('*'),
      'List addresses. For App Review, set REVIEW_EMAIL and REVIEW_CODE',
    )
    .transform(list => list.toLowerCase().split(/[\s,]+/)),
  APP_STORE_URL: webAddress.optional(),
});

export const playSettings = z.object({
  PLAY_KEY_FILE: z.string(),
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_URL: webAddress.default('https://androidpublisher.googleapis.com'),
  PLAY_TOKEN_URL: webAddress.default('https://oauth2.googleapis.com/token'),
});
