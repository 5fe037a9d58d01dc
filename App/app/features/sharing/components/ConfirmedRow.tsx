import type { ReactElement } from 'react';

import Row, { type RowProps } from '@app/components/Row';
import type { Question } from '@app/hooks/overlays';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'destructive'> {
  question: Question;
  task: () => Promise<unknown>;
}

/** Asks before it takes something away, and says why that failed. */
export default function ConfirmedRow({
  question,
  task,
  subtitle,
  ...row
}: Props): ReactElement {
  const confirm = useConfirm();
  const { run, pending, error } = usePending(task);
  return (
    <Row
      {...row}
      busy={pending}
      subtitle={error ?? subtitle}
      tone={error ? 'danger' : undefined}
      onPress={async () => {
        if (await confirm({ ...question, destructive: true })) await run();
      }}
    />
  );
}
