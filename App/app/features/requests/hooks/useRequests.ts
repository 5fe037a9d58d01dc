import { sendRequest } from '@home-equipment/data/api/requests';
import {
  type RequestDetails,
  type ServiceRequest,
  wasSent,
} from '@home-equipment/data/entities/service-request';
import { ascending } from '@home-equipment/data/rules/order';

import { type Device, useDevice, useDeviceQuery } from '@app/data';
import useToast from '@app/hooks/useToast';

/** Requests that earlier releases kept on the device name no partner. */
export type Outgoing = RequestDetails &
  Partial<Pick<ServiceRequest, 'partnerId' | 'formerPartnerName' | 'replyTo'>>;

export type ListedRequest = Outgoing &
  Pick<ServiceRequest, 'id' | 'status' | 'failure' | 'createdAt' | 'byUserId'>;

interface Requests {
  /** Newest first. */
  requests: ListedRequest[];
  /** Sends or retries. A request that fails is kept, with the reason. */
  send(id: string, details: Outgoing): Promise<void>;
  discard(id: string): Promise<void>;
}

// The server's answers that sync has yet to bring, and requests that never reached it, wait in the account's own database.
const noteOf = (assetId: string) => `requests:${assetId}` as const;

async function readKept(
  device: Device,
  assetId: string,
): Promise<ListedRequest[]> {
  return (await device.readNote<ListedRequest[]>(noteOf(assetId))) ?? [];
}

async function listRequests(
  device: Device,
  assetId: string,
): Promise<ListedRequest[]> {
  const synced = await device.list('serviceRequest', { where: { assetId } });
  const all = [
    ...synced,
    ...(await readKept(device, assetId)),
    ...synced.filter(wasSent),
  ];
  return [...new Map(all.map(one => [one.id, one])).values()].sort((a, b) =>
    ascending(b.createdAt, a.createdAt),
  );
}

export function useRequests(assetId: string): Requests {
  const device = useDevice();

  const toast = useToast();

  const { data: requests = [] } = useDeviceQuery(
    ['requests', assetId],
    ['serviceRequest', 'notes'],
    () => listRequests(device, assetId),
  );

  async function keep(
    id: string,
    request: ListedRequest | null,
  ): Promise<void> {
    const others = (await readKept(device, assetId)).filter(
      one => one.id !== id,
    );
    await device.keepNote(
      noteOf(assetId),
      request ? [...others, request] : others,
    );
  }

  async function attempt(
    id: string,
    { type, message, preferredDates, partnerId, replyTo }: Outgoing,
  ): Promise<ListedRequest> {
    const details = {
      type,
      message,
      preferredDates,
      partnerId: partnerId ?? undefined,
      replyTo: replyTo ?? undefined,
    };
    try {
      // The asset, or its link to the partner, may have only just been saved.
      await device.syncNow();
      return await device.callApi(sendRequest, {
        params: { id },
        body: { ...details, assetId },
      });
    } catch (error) {
      return {
        ...details,
        id,
        status: 'failed',
        failure: (error as Error).message,
        createdAt: device.now().toISOString(),
        byUserId: device.account.get().user.id,
      };
    }
  }

  /** Drops the kept copy once sync has brought the server's. */
  async function settle({ id, status }: ListedRequest): Promise<void> {
    await device.syncNow();
    if ((await device.get('serviceRequest', id))?.status === status)
      await keep(id, null);
  }

  return {
    requests,
    async send(id, details) {
      const request = await attempt(id, details);
      await keep(id, request);
      if (wasSent(request)) toast('Request sent', { tone: 'success' });
      else toast(`Not sent. ${request.failure}`, { tone: 'danger' });
      // Until then the kept copy is shown, so the form need not wait.
      settle(request).catch(() => {});
    },
    async discard(id) {
      await device.delete('serviceRequest', id);
      await keep(id, null);
    },
  };
}
