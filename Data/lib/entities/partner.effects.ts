import type { TypedRecord } from '../records';

/** Keeps a deleted partner's name on the records of their work. */
export function keepPartnerName({
  type,
  record,
}: TypedRecord): { formerPartnerName: string } | null {
  return type === 'partner'
    ? { formerPartnerName: record.name as string }
    : null;
}
