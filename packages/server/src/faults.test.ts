import { DrizzleQueryError } from 'drizzle-orm';

import { describeFault } from './faults';

const fault = (code, message) => Object.assign(new Error(message), { code });
const inQuery = cause => new DrizzleQueryError('insert', ['private'], cause);
const refused = fault('ECONNREFUSED', '');

test.each([
  [inQuery(fault('22012', 'division by zero')), 'division by zero'],
  [inQuery(fault('53100', 'no room')), 'The disk is full (no room).'],
  [
    inQuery(refused),
    'The database or file store cannot be reached (ECONNREFUSED).',
  ],
  [new Error('The feed is away.', { cause: refused }), 'The feed is away.'],
])(
  "the operator is told the cause, and none of a user's data: %#",
  (error, told) => {
    expect(describeFault(error)).toBe(told);
  },
);
