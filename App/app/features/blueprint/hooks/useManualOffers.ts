import { useQuery } from '@tanstack/react-query';

import {
  getManualFindings,
  type ManualFindings,
} from '@home-equipment/data/api/blueprint';
import type { CalendarDate } from '@home-equipment/data/dates';
import type { Document } from '@home-equipment/data/entities/document';
import { tasksOfPart } from '@home-equipment/data/rules/buying';
import { formatInterval } from '@home-equipment/data/rules/due';
import {
  endsWithName,
  manualSuggestions,
} from '@home-equipment/data/rules/part-suggestions';

import {
  useDevice,
  useDeviceQuery,
  usePropertyAccess,
  useToday,
  type Write,
} from '@app/data';

import { keepNotes, readNotes } from '../notes';
import { acceptSuggestion } from '../writes';

import type { Blueprint } from './useBlueprint';

export interface ManualOffer {
  key: string;
  isTask: boolean;
  title: string;
  value: string;
  quote?: string;
  page: number;
  writes: Write[];
}

interface ManualOffers {
  /** Why there is nothing to show yet. */
  waiting: string | null;
  open: ManualOffer[];
  rejectedCount: number;
  reject(offer: ManualOffer): Promise<void>;
  restoreRejected(): Promise<void>;
}

const POLL_MS = 3000;

/** The maker's interval for replacing a part takes the place of a typical one. */
function taskOffers(
  { asset, parts, tasks }: Blueprint,
  { intervals }: ManualFindings,
  today: CalendarDate,
): ManualOffer[] {
  return intervals.flatMap(({ title, intervalDays, page, quote }) => {
    const part = /^(replace|change)\b/i.test(title)
      ? parts.find(one => one.slot && endsWithName(title, one))
      : undefined;
    const alike = [
      ...tasks.filter(task => task.title === title),
      ...(part ? tasksOfPart(part, tasks) : []),
    ];
    if (alike.some(task => task.source !== 'typical')) return [];
    const fields = { intervalDays, source: 'oem' } as const;
    const write: Write = alike[0]
      ? { action: 'update', type: 'lifecycleTask', id: alike[0].id, fields }
      : {
          action: 'create',
          type: 'lifecycleTask',
          fields: {
            ...fields,
            propertyId: asset.propertyId,
            assetId: asset.id,
            title,
            partSlot: part?.slot,
            trackedFrom: today,
          },
        };
    const value = formatInterval(intervalDays);
    return {
      key: `task:${title}`,
      isTask: true,
      title,
      value,
      quote,
      page,
      writes: [write],
    };
  });
}

export default function useManualOffers(
  blueprint: Blueprint,
  manual: Document,
): ManualOffers {
  const { asset, parts } = blueprint;
  const device = useDevice();
  const today = useToday();
  const hasTasks = usePropertyAccess(asset.propertyId)?.has('automaticTasks');
  const note = `rejected:${manual.id}`;
  const { data: rejected = [], refetch } = useDeviceQuery([note], [], () =>
    readNotes<string>(device, note),
  );
  const { data: findings, error } = useQuery({
    queryKey: ['manualFindings', manual.id, manual.fileKey, asset.model],
    enabled: Boolean(manual.fileKey) && !manual.problem,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.data ? false : POLL_MS),
    async queryFn() {
      // The server picks a table's column by the model, which may just have been corrected.
      await device.syncNow();
      return (
        await device.callApi(getManualFindings, { params: { id: manual.id } })
      ).findings;
    },
  });

  const offers: ManualOffer[] = findings
    ? [
        ...manualSuggestions(parts, manual.id, findings).map(suggestion => ({
          key: suggestion.key,
          isTask: false,
          title: suggestion.name.description,
          value: suggestion.fields.partNumber ?? suggestion.fields.size ?? '',
          page: suggestion.page ?? 1,
          writes: acceptSuggestion(asset, suggestion),
        })),
        ...(hasTasks ? taskOffers(blueprint, findings, today) : []),
      ]
    : [];
  const open = offers.filter(offer => !rejected.includes(offer.key));

  async function keepRejected(keys: string[]): Promise<void> {
    await keepNotes(device, note, keys);
    await refetch();
  }

  function whyWaiting(): string | null {
    if (findings) return null;
    if (manual.problem)
      return `It cannot be read: the file is ${manual.problem}.`;
    if (!manual.fileKey) return 'It will be read once it has been uploaded.';
    return error?.message ?? 'Reading it for part numbers…';
  }

  return {
    waiting: whyWaiting(),
    open,
    rejectedCount: offers.length - open.length,
    reject: offer => keepRejected([...rejected, offer.key]),
    restoreRejected: () => keepRejected([]),
  };
}
