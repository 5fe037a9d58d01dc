import { type ReactElement, useEffect } from 'react';

import { useQuery } from '@tanstack/react-query';

import type { ResponseOf } from '@home-equipment/data/api/endpoint';
import { checkRecalls } from '@home-equipment/data/api/recalls';
import { formatDate, today } from '@home-equipment/data/dates';

import AppText from '@app/components/AppText';
import Block from '@app/components/Block';
import { useAccount, useCount, useDevice, usePropertyAccess } from '@app/data';

type Check = ResponseOf<typeof checkRecalls>;

const ASK_AGAIN_MS = 10 * 60_000;

function describe({ isFetching, succeededAt, failure }: Check): string {
  const last = succeededAt
    ? `Recalls last checked ${formatDate(today(new Date(succeededAt)))}.`
    : 'Recalls have not been checked yet.';
  if (!isFetching) return `${last} Checking is switched off on this server.`;
  return failure ? `${last} The latest check failed. ${failure}` : last;
}

/** Keeps the lack of a warning from reading as "no recalls" when nothing was checked. */
export default function LastCheck({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const device = useDevice();
  const { user } = useAccount();
  const { data: assets } = useCount('asset', { propertyId, retiredOn: null });
  const enabled = Boolean(
    usePropertyAccess(propertyId)?.has('recalls') && assets,
  );
  const { data, isError } = useQuery({
    queryKey: ['recallCheck', user.id, propertyId],
    async queryFn() {
      await device.syncNow();
      return device.callApi(checkRecalls, { body: { propertyId } });
    },
    enabled,
    networkMode: 'always',
    retry: false,
    staleTime: ASK_AGAIN_MS,
    refetchInterval: query =>
      query.state.data?.succeededAt ? ASK_AGAIN_MS : 60_000,
  });
  const warnings = data?.warnings;
  useEffect(() => {
    // The sync status reports a failure.
    if (warnings) device.syncNow().catch(() => {});
  }, [device, warnings]);

  if (!enabled || (!data && !isError)) return null;
  return (
    <Block>
      <AppText variant="footnote" tone={data?.failure ? 'warning' : 'neutral'}>
        {data
          ? describe(data)
          : 'New recalls cannot be checked until the server is reached.'}
      </AppText>
    </Block>
  );
}
