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

import { type CallApi, useAccount, useDevice } from '@app/data';
import useServerChange from '@app/hooks/useServerChange';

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

/** A change on the server, after which the lists are fetched again. */
export function useSharingChange(): CallApi {
  const change = useServerChange();
  const client = useQueryClient();
  return (endpoint, request) =>
    change(endpoint, request).finally(() =>
      client.invalidateQueries({ queryKey: ['sharing'] }),
    );
}
