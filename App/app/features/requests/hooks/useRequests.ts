import { useQueryClient } from '@tanstack/react-query';

import { sendRequest } from '@home-equipment/data/api/requests';
import {
  type RequestDetails,
  type ServiceRequest,
  wasSent,
} from '@home-equipment/data/entities/service-request';

import { type Device, useDevice, useDeviceQuery } from '@app/data';
import { readSetting, writeSetting } from '@app/data/engine/rows';
import useToast from '@app/hooks/useToast';

export type ListedRequest = RequestDetails &
  Pick<ServiceRequest, 'id' | 'status' | 'failure' | 'createdAt' | 'byUserId'>;

interface Requests {
  /** Newest first. */
  requests: ListedRequest[];
  /** Sends or retries. A request that fails is kept, with the reason. */
  send(id: string, details: RequestDetails): Promise<void>;
  discard(id: string): Promise<void>;
}

// The server's answers that sync has yet to bring, and requests that never reached it, wait in the account's own database.
const keyOf = (assetId: string): string => `requests:${assetId}`;

async function readKept(
  { sql }: Device,
  assetId: string,
): Promise<ListedRequest[]> {
  return (await readSetting<ListedRequest[]>(sql, keyOf(assetId))) ?? [];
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
    b.createdAt.localeCompare(a.createdAt),
  );
}

export function useRequests(assetId: string): Requests {
  const device = useDevice();
  const client = useQueryClient();
  const toast = useToast();
  const key = ['requests', assetId];
  const { data: requests = [] } = useDeviceQuery(key, ['serviceRequest'], () =>
    listRequests(device, assetId),
  );

  async function keep(
    id: string,
    request: ListedRequest | null,
  ): Promise<void> {
    const others = (await readKept(device, assetId)).filter(
      one => one.id !== id,
    );
    await writeSetting(
      device.sql,
      keyOf(assetId),
      request ? [...others, request] : others,
    );
    await client.invalidateQueries({ queryKey: ['device', ...key] });
  }

  async function attempt(
    id: string,
    { type, message, preferredDates }: RequestDetails,
  ): Promise<ListedRequest> {
    const details = { type, message, preferredDates };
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

  return {
    requests,
    async send(id, details) {
      const request = await attempt(id, details);
      await keep(id, request);
      if (wasSent(request)) toast('Request sent', { tone: 'success' });
      else toast(`Not sent. ${request.failure}`, { tone: 'danger' });
      const hasSynced = await device.syncNow().then(
        () => true,
        () => false,
      );
      if (
        hasSynced &&
        (await device.get('serviceRequest', id))?.status === request.status
      )
        await keep(id, null);
    },
    async discard(id) {
      await device.delete('serviceRequest', id);
      await keep(id, null);
    },
  };
}
