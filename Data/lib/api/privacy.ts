import { z } from 'zod';

import { emailAddress, id } from '../fields';

import { done, type Endpoint } from './endpoint';

export const EXPORT_FILE = {
  name: 'home-equipment-export.zip',
  mime: 'application/zip',
};

export const exportAccount = {
  method: 'GET',
  path: '/api/account/export',
  summary:
    'Download a ZIP of every record and original file that the user can read',
} satisfies Endpoint;

export const deleteAccount = {
  method: 'POST',
  path: '/api/account/delete',
  summary:
    'Delete the account with its records and files, confirmed by its e-mail address',
  body: z.object({ email: emailAddress }),
  response: done,
} satisfies Endpoint;

export const findErasedAccounts = {
  method: 'POST',
  path: '/api/erased-accounts',
  summary:
    'Ask which of the accounts that a device holds data of have been deleted',
  isPublic: true,
  body: z.object({ ids: z.array(id).max(100) }),
  response: z.object({ ids: z.array(id) }),
} satisfies Endpoint;
