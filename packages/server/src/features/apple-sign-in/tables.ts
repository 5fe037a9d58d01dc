import { pgTable, text } from 'drizzle-orm/pg-core';

import { userColumn } from '../../database/tables';

/** Apple's id for a person outlives a change of their e-mail address. */
export const appleIdentities = pgTable('apple_identities', {
  subject: text().primaryKey(),
  userId: userColumn(),
});
