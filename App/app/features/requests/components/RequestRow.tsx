import type { ReactElement } from 'react';

import { markRequest } from '@home-equipment/data/api/requests';
import { formatDate, today } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import {
  REQUEST_NAMES,
  wasSent,
} from '@home-equipment/data/entities/service-request';

import AppText from '@app/components/AppText';
import type { BadgeProps } from '@app/components/Badge';
import Button from '@app/components/Button';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecord } from '@app/data';
import type { MenuOption } from '@app/hooks/overlays';
import useActionMenu from '@app/hooks/useActionMenu';
import usePending from '@app/hooks/usePending';
import useServerChange from '@app/hooks/useServerChange';
import { dotted } from '@app/utils/dotted';

import { type ListedRequest, useRequests } from '../hooks/useRequests';

type Status = ListedRequest['status'];
type Step = MenuOption<'acknowledged' | 'closed' | 'delete'>;

const ACKNOWLEDGE: Step = { label: 'Mark acknowledged', value: 'acknowledged' };
const CLOSE: Step = { label: 'Mark closed', value: 'closed' };
const DELETE: Step = {
  label: 'Delete request',
  value: 'delete',
  destructive: true,
};

const STATUSES: Record<Status, { badge: BadgeProps; steps: Step[] }> = {
  draft: { badge: { label: 'Sending' }, steps: [DELETE] },
  failed: { badge: { label: 'Failed', tone: 'danger' }, steps: [DELETE] },
  sent: {
    badge: { label: 'Sent', tone: 'accent' },
    steps: [ACKNOWLEDGE, CLOSE],
  },
  acknowledged: {
    badge: { label: 'Acknowledged', tone: 'success' },
    steps: [CLOSE],
  },
  closed: { badge: { label: 'Closed' }, steps: [DELETE] },
};

interface Props {
  asset: Asset;
  request: ListedRequest;
}

export default function RequestRow({ asset, request }: Props): ReactElement {
  const { id, type, message, preferredDates, createdAt } = request;
  const { badge, steps } = STATUSES[request.status];
  const changeOnServer = useServerChange();
  const choose = useActionMenu();
  const { send, discard } = useRequests(asset.id);
  const canChange = usePropertyAccess(asset.propertyId)?.can(
    'update',
    'serviceRequest',
    request,
  );
  const { partnerId = asset.partnerId, formerPartnerName } = request;
  const recipient =
    useRecord('partner', partnerId).data?.name ?? formerPartnerName;
  const retry = usePending(() => send(id, request));
  const change = usePending(async () => {
    const dates = preferredDates.map(formatDate).join('; ');
    const details = [message, dates && `Preferred: ${dates}`]
      .filter(Boolean)
      .join('\n');
    const step = await choose({
      title: REQUEST_NAMES[type],
      message: details,
      options: steps,
    });
    if (step === 'delete') await discard(id);
    else if (step)
      await changeOnServer(markRequest, {
        params: { id },
        body: { status: step },
      });
  });
  const problem = change.error ?? retry.error ?? request.failure;
  return (
    <Row
      title={REQUEST_NAMES[type]}
      subtitle={dotted(
        recipient && `To ${recipient}`,
        formatDate(today(new Date(createdAt))),
        message,
      )}
      lines={3}
      badge={badge}
      chevron={false}
      onPress={canChange ? change.run : undefined}
      trailing={
        canChange && !wasSent(request) ? (
          <Button
            small
            variant="secondary"
            label="Retry"
            onPress={retry.run}
            busy={retry.pending}
          />
        ) : undefined
      }
    >
      {!!problem && (
        <AppText variant="footnote" tone="danger">
          {problem}
        </AppText>
      )}
    </Row>
  );
}
