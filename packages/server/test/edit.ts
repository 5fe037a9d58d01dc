import { randomUUID } from 'node:crypto';

/** An edit as a device would queue it now. */
export const edit = (action, type, recordId, fields = {}) => ({
  id: randomUUID(),
  action,
  type,
  recordId,
  fields,
  updatedAt: new Date().toISOString(),
});
