import type { ReactElement } from 'react';

import type { Question } from '@app/hooks/overlays';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';

import Row, { type RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress' | 'busy' | 'tone'> {
  task: () => Promise<unknown>;
  /** Asked first, for a task that takes something away. */
  question?: Question;
}

/** A button row that spins while its task runs, and says why it failed. */
export default function TaskRow({
  task,
  question,
  subtitle,
  ...row
}: Props): ReactElement {
  const confirm = useConfirm();
  const { run, pending, error } = usePending(task);
  return (
    <Row
      button
      {...row}
      busy={pending}
      subtitle={error ?? subtitle}
      tone={error ? 'danger' : undefined}
      onPress={async () => {
        if (!question || (await confirm({ ...question, destructive: true })))
          await run();
      }}
    />
  );
}
