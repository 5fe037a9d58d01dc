import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

/** All that is kept of a deleted account, so that its devices can learn to erase their copies. */
export const erasedAccounts = pgTable('erased_accounts', {
  id: uuid().primaryKey(),
  /** False while its records, which nobody can reach any more, are still being removed. */
  isPurged: boolean().notNull().default(false),
});
