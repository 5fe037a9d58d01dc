import type { ReactElement } from 'react';

import EmptyState from './EmptyState';

/** Stands in for a record that is no longer on the device. `what` is its kind, such as "asset". */
export default function Gone({ what }: { what: string }): ReactElement {
  return (
    <EmptyState
      icon="archive-off-outline"
      iconColor="grey"
      title={`This ${what} is gone`}
      message="It was deleted, or is no longer shared with you."
    />
  );
}
