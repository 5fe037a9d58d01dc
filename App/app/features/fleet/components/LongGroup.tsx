import { type ComponentProps, type ReactElement, useState } from 'react';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 100;

interface Props<Item> extends Omit<ComponentProps<typeof Group>, 'children'> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A group of up to 500 rows in a form, which shows its first few. */
export default function LongGroup<Item>({
  items,
  renderRow,
  ...group
}: Props<Item>): ReactElement {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const hidden = items.length - limit;
  return (
    <Group {...group}>
      {items.slice(0, limit).map(renderRow)}
      {hidden > 0 && (
        <Row
          button
          title={`Show ${Math.min(hidden, MORE_SHOWN)} more`}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
    </Group>
  );
}
