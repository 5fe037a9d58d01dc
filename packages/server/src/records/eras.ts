// A database that is put back from a copy uses change numbers a second time. So each run of the server begins a new era
// of an owner's changes, and a position counts only within what its era is known to have reached.
import type { UserRow } from './users';

export type History = Pick<UserRow, 'lastChange' | 'era' | 'pastEras'>;

const ERAS_KEPT = 100;

/** Call it before an owner's change is numbered. Servers that run together all use the era of the latest. */
export function enterEra(history: History, startedAt: number): void {
  if (startedAt <= history.era) return;
  history.pastEras = [
    ...history.pastEras.slice(1 - ERAS_KEPT),
    [history.era, history.lastChange],
  ];
  history.era = startedAt;
}

/** Whether a device that has read to `position`, in `era`, has seen changes that this database never had. */
export function isAhead(
  { lastChange, era: current, pastEras }: History,
  position: number,
  era = current,
): boolean {
  const isForgotten = era < (pastEras[0]?.[0] ?? current);
  if (era === current || isForgotten) return position > lastChange;
  const reached = pastEras.find(([past]) => past === era)?.[1];
  return reached === undefined || position > reached;
}
