import { z } from 'zod';

import { changeSchemaOf } from '../edits';
import { asset } from '../entities/asset';
import { id, instant } from '../fields';
import { entityOf, type RecordType } from '../records';

import { done, type Endpoint } from './endpoint';

const params = z.object({ id });
const stamp = { updatedAt: instant.optional() };
const listQuery = z.object({
  propertyId: id.optional(),
  assetId: id.optional(),
  /** The `next` of the page before. */
  after: id.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});

type OnOne = Endpoint & { params: typeof params };
type WithFields = { body: z.ZodType<Record<string, unknown>> };

export interface RecordEndpoints {
  list: Endpoint & { query: typeof listQuery };
  get: OnOne;
  create: Endpoint & WithFields;
  update: OnOne & WithFields;
  remove: OnOne;
}

/** An asset's model can tell the rest, so what is left out stays apart from what is empty. */
function creationSchemaOf(type: RecordType): z.ZodObject {
  if (type !== 'asset') return entityOf(type).input;
  const { propertyId, model } = asset.fields;
  return changeSchemaOf(type).extend({ propertyId, model });
}

export function recordEndpoints(type: RecordType): RecordEndpoints {
  const { plural, record } = entityOf(type);
  const path = `/api/${plural}`;
  const one = { path: `${path}/:id`, params, response: record };
  return {
    list: {
      method: 'GET',
      path,
      summary: `List ${plural}`,
      query: listQuery,
      response: z.object({ items: z.array(record), next: id.nullable() }),
    },
    get: { ...one, method: 'GET', summary: `Get one ${type}` },
    create: {
      method: 'POST',
      path,
      summary: `Create one ${type}`,
      body: creationSchemaOf(type)
        .extend({ id: id.optional(), ...stamp })
        .loose(),
      response: record,
    },
    update: {
      ...one,
      method: 'PATCH',
      summary: `Change fields of one ${type}`,
      body: changeSchemaOf(type).extend(stamp).loose(),
    },
    remove: {
      ...one,
      method: 'DELETE',
      summary: `Delete one ${type}, with all that belongs to it`,
      response: done,
    },
  };
}

export const choosePrimaryProperty = {
  method: 'POST',
  path: '/api/properties/:id/primary',
  summary: 'Make this the property that stays writable without the Fleet plan',
  params,
  response: done,
} satisfies Endpoint;
