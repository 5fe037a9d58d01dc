import { type ReactElement, useState } from 'react';

import Group from '@app/components/Group';
import Row, { type RowProps } from '@app/components/Row';

const SHOWN_AT_FIRST = 5;

export interface ResultGroupProps {
  header: string;
  results: (RowProps & { id: string })[];
}

/** A few results of one kind, so that the other kinds stay in sight. */
export default function ResultGroup({
  header,
  results,
}: ResultGroupProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? results : results.slice(0, SHOWN_AT_FIRST);
  return (
    <Group header={header}>
      {shown.map(({ id, ...row }) => (
        <Row key={id} lines={2} {...row} />
      ))}
      {shown.length < results.length && (
        <Row
          button
          title={`Show ${results.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}
