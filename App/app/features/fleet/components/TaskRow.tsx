import type { ReactElement } from 'react';

import Row, { type RowProps } from '@app/components/Row';
import usePending from '@app/hooks/usePending';

interface Props extends Pick<RowProps, 'title' | 'icon'> {
  task: () => Promise<unknown>;
}

/** Spins while its task runs, and says why it failed. */
export default function TaskRow({ task, ...row }: Props): ReactElement {
  const { run, pending, error } = usePending(task);
  return (
    <Row
      {...row}
      button
      busy={pending}
      subtitle={error}
      tone="danger"
      onPress={run}
    />
  );
}
