import {
  type CalendarDate,
  daysBetween,
  formatDate,
  type PartialDate,
} from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { RecordType } from '@home-equipment/data/records';
import type { DeletionPlan } from '@home-equipment/data/rules/deletion';
import { countOf } from '@home-equipment/data/words';

import type { BadgeProps } from '@app/components/Badge';

const WARRANTY_ENDING_DAYS = 60;

const DELETED_WITH_ASSET: [RecordType, string, string?][] = [
  ['document', 'document'],
  ['receipt', 'receipt'],
  ['part', 'part'],
  ['lifecycleTask', 'task'],
  ['serviceEntry', 'service entry', 'service entries'],
  ['serviceRequest', 'request'],
];

export function warrantyBadge(
  end: CalendarDate,
  today: CalendarDate,
): BadgeProps {
  const days = daysBetween(today, end);
  if (days < 0)
    return {
      label: `Warranty ended ${formatDate(end)}`,
      tone: 'neutral',
      icon: 'shield-off-outline',
    };
  if (days > WARRANTY_ENDING_DAYS)
    return {
      label: `Warranty until ${formatDate(end)}`,
      tone: 'success',
      icon: 'shield-check',
    };
  return {
    label: `Warranty ends ${days ? `in ${countOf(days, 'day')}` : 'today'}`,
    tone: 'warning',
    icon: 'shield-alert',
  };
}

function listed(items: string[], conjunction: string): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(Boolean)
    .join(` ${conjunction} `);
}

/** `candidates` are the dates that the serial can stand for. */
export function unknownAgeHint(candidates: PartialDate[]): string {
  return candidates.length > 1
    ? `The serial fits ${listed(candidates.map(formatDate), 'or')}.`
    : 'A manufacture or install date gives the age.';
}

export function deletionMessage(
  { aiAsset }: Asset,
  { deleted, changed }: DeletionPlan,
): string {
  const counts = DELETED_WITH_ASSET.flatMap(([type, singular, plural]) => {
    const count = deleted.filter(one => one.type === type).length;
    return count ? [countOf(count, singular, plural)] : [];
  });

  const receipts = changed.filter(one => one.type === 'receipt');
  const kept = receipts.filter(one => !one.record.assetId).length;
  const handedOver = receipts.length - kept;
  return [
    counts.length && `This also deletes ${listed(counts, 'and')}.`,
    kept &&
      `${countOf(kept, 'receipt')} will stay in this rental's tax ledger.`,
    handedOver &&
      `${countOf(handedOver, 'receipt')} will stay with another unit of the same visit.`,
    aiAsset && 'It frees one of the plan’s AI asset slots.',
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}
