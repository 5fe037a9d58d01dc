import { z } from 'zod';

import { PLANS, user } from '../entities/account';
import { emailAddress } from '../fields';

import type { Endpoint } from './endpoint';

export const health = {
  method: 'GET',
  path: '/api/health',
  summary: 'Check that the server and its database answer',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
} satisfies Endpoint;

export const grantPlan = {
  method: 'POST',
  path: '/api/operator/plan',
  summary:
    "Set an account's plan. Takes the operator's secret in place of a session",
  isPublic: true,
  body: z.object({ email: emailAddress, plan: z.enum(PLANS) }),
  response: z.object({ user, isNewAccount: z.boolean() }),
} satisfies Endpoint;

export const backUp = {
  method: 'POST',
  path: '/api/operator/backup',
  summary:
    "Stream a backup as a tar archive. Takes the operator's secret in place of a session",
  isPublic: true,
} satisfies Endpoint;
