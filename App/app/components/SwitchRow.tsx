import type { ReactElement } from 'react';

import Row, { type RowProps } from './Row';
import Toggle from './Toggle';

interface Props extends Pick<
  RowProps,
  'title' | 'subtitle' | 'tone' | 'icon' | 'iconColor' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export default function SwitchRow({
  value,
  onChange,
  ...row
}: Props): ReactElement {
  return (
    <Row
      {...row}
      trailing={
        <Toggle
          label={row.title}
          value={value}
          onChange={onChange}
          disabled={row.disabled}
        />
      }
    />
  );
}
