import type { ReactElement } from 'react';

import type { Property } from '@home-equipment/data/entities/property';
import { countOf } from '@home-equipment/data/words';

import Row, { type RowProps } from '@app/components/Row';
import { useProperties, usePropertyAccess } from '@app/data';
import { dotted } from '@app/utils/dotted';

import { KIND_LOOKS } from '../kinds';

interface Props extends Pick<RowProps, 'checked' | 'onPress'> {
  property: Property;
  assets: number;
}

export default function PropertyRow({
  property: { id, name, address, kind, isPrimary },
  assets,
  ...row
}: Props): ReactElement {
  const access = usePropertyAccess(id);
  const isOneOfMany = useProperties().length > 1;

  function badge(): RowProps['badge'] {
    if (access?.readOnly)
      return { label: 'Read-only', tone: 'warning', icon: 'lock' };
    if (isPrimary && isOneOfMany && access?.role === 'owner')
      return { label: 'Primary' };
  }

  return (
    <Row
      {...KIND_LOOKS[kind]}
      {...row}
      title={name}
      subtitle={dotted(address, countOf(assets, 'asset'))}
      badge={badge()}
    />
  );
}
