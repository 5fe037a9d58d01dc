import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';

export default function DocumentGone(): ReactElement {
  return (
    <EmptyState
      icon="file-remove"
      title="This document is not here"
      message="It has been deleted, or has not reached this device yet."
    />
  );
}
