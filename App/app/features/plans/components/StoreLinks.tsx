import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import TaskRow from '@app/components/TaskRow';
import { openPage } from '@app/modules/WebPage';

import type { Offer } from '../billing';

async function open(url: string): Promise<void> {
  if (!(await openPage(url))) throw new Error(`Open ${url} in your browser.`);
}

/** What both stores want beside a subscription's price. */
export default function StoreLinks({
  links = {},
}: Pick<Offer, 'links'>): ReactElement {
  const rows = [
    ['Manage subscription', links.manage],
    ['Terms of use', links.terms],
    ['Privacy policy', links.privacy],
  ] as const;
  return (
    <Group>
      {rows.map(([title, url]) =>
        url ? (
          <TaskRow key={title} title={title} task={() => open(url)} />
        ) : null,
      )}
    </Group>
  );
}
