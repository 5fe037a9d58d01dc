import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';

export default function GonePage({
  what,
  loading,
}: {
  what: string;
  loading: boolean;
}): ReactElement {
  return (
    <Page title={what} loading={loading}>
      <EmptyState
        title={`${what} not found`}
        message="It was deleted, or is no longer shared with you."
      />
    </Page>
  );
}
