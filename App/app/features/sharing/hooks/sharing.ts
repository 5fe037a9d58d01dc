import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ResponseOf } from '@home-equipment/data/api/endpoint';
import type {
  listInvitations,
  listPeople,
} from '@home-equipment/data/api/sharing';

import { useAccount, useDevice } from '@app/data';

type Listing = typeof listPeople | typeof listInvitations;

const REFRESH_MS = 30_000;

/** People and invitations are not synced: they are asked for while they are shown. */
export function useSharingList<Route extends Listing>(
  endpoint: Route,
): UseQueryResult<ResponseOf<Route>> {
  const device = useDevice();
  const { user } = useAccount();
  return useQuery({
    queryKey: ['sharing', user.id, endpoint.path],
    queryFn: () =>
      device.callApi<Listing>(endpoint, {}) as Promise<ResponseOf<Route>>,
    staleTime: 0,
    refetchInterval: REFRESH_MS,
    networkMode: 'always',
    retry: false,
  });
}

/** Waits for a call, then fetches the lists and the access that it may have changed. */
export function useSharingChange(): <Result>(
  call: Promise<Result>,
) => Promise<Result> {
  const device = useDevice();
  const client = useQueryClient();
  return call =>
    call.finally(() =>
      Promise.all([
        device.syncNow(),
        client.invalidateQueries({ queryKey: ['sharing'] }),
      ]),
    );
}
