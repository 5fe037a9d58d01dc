import { useQuery } from '@tanstack/react-query';

import { getManualFindings } from '@home-equipment/data/api/blueprint';
import type { Document } from '@home-equipment/data/entities/document';

import {
  useDevice,
  useDeviceQuery,
  usePropertyAccess,
  useSyncStatus,
  useToday,
  useUploadStatus,
} from '@app/data';

import {
  type ManualOffer,
  mismatchOf,
  partOffers,
  taskOffers,
} from '../manualOffers';

import type { Blueprint } from './useBlueprint';

interface ManualOffers {
  /** Why there is nothing to show yet. */
  waiting: string | null;
  /** That the manual names another brand or model. */
  mismatch: string | null;
  open: ManualOffer[];
  rejected: ManualOffer[];
  setRejected(keys: string[], isRejected: boolean): Promise<void>;
}

const POLL_MS = 3000;

export default function useManualOffers(
  blueprint: Blueprint,
  manual: Document,
): ManualOffers {
  const { asset } = blueprint;
  const device = useDevice();
  const today = useToday();
  const access = usePropertyAccess(asset.propertyId);
  const { isOffline } = useSyncStatus();
  const upload = useUploadStatus(manual.id);
  // Rejections sync with the manual. Those of a user who may not change it stay on the device.
  const note = `blueprint:rejected:${manual.id}` as const;
  const { data: rejectedHere = [] } = useDeviceQuery(
    [note],
    ['notes'],
    async () => (await device.readNote<string[]>(note)) ?? [],
  );
  const { data: findings, error } = useQuery({
    queryKey: [
      'manualFindings',
      manual.id,
      manual.fileKey,
      manual.kind,
      asset.brand,
      asset.model,
    ],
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

  const offers = findings
    ? [
        ...partOffers(blueprint, manual, findings),
        ...(access?.has('automaticTasks')
          ? taskOffers(blueprint, findings, today)
          : []),
      ]
    : [];
  const rejectedKeys = new Set([
    ...rejectedHere,
    ...(manual.rejectedOffers ?? []),
  ]);

  async function setRejected(
    keys: string[],
    isRejected: boolean,
  ): Promise<void> {
    const apply = (
      before: string[] | null | undefined,
      isAdding: boolean,
    ): string[] => [
      ...(before ?? []).filter(key => !keys.includes(key)),
      ...(isAdding ? keys : []),
    ];
    const isShared = !!access?.can('update', 'document', manual);
    await device.keepNote(
      note,
      apply(await device.readNote<string[]>(note), isRejected && !isShared),
    );
    if (!isShared) return;
    const latest = await device.get('document', manual.id);
    await device.update('document', manual.id, {
      rejectedOffers: apply(latest?.rejectedOffers, isRejected),
    });
  }

  function whyWaiting(): string | null {
    if (findings) return null;
    if (manual.problem)
      return `It cannot be read: the file is ${manual.problem}.`;
    if (upload?.state === 'refused') return `Not uploaded: ${upload.message}`;
    if (!manual.fileKey) return 'It will be read once it has been uploaded.';
    if (isOffline) return 'Its part numbers need a connection.';
    return error?.message ?? 'Reading it for part numbers…';
  }

  return {
    waiting: whyWaiting(),
    mismatch: findings ? mismatchOf(blueprint, findings) : null,
    open: offers.filter(offer => !rejectedKeys.has(offer.key)),
    rejected: offers.filter(offer => rejectedKeys.has(offer.key)),
    setRejected,
  };
}
