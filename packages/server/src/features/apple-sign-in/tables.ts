import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { userColumn, users } from '../../database/tables';

/** Apple's id for a person outlives a change of their e-mail address. */
export const appleIdentities = pgTable('apple_identities', {
  subject: text().primaryKey(),
  userId: userColumn(),
});

/** What revokes a Sign in with Apple. A row outlives its account, until Apple has been told. */
export const appleTokens = pgTable('apple_tokens', {
  subject: text().primaryKey(),
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  refreshToken: text().notNull(),
});
