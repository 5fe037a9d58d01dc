import type { ReactElement } from 'react';

import { formatCents } from '@home-equipment/data/money';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

export type CostSource = 'typed' | 'receipts';

export function costOptions(
  typedCents: number,
  receiptCents: number,
): { value: CostSource; label: string }[] {
  return [
    { value: 'receipts', label: `The receipts, ${formatCents(receiptCents)}` },
    { value: 'typed', label: `The typed cost, ${formatCents(typedCents)}` },
  ];
}

interface Props {
  typedCents: number;
  receiptCents: number;
  keepsTyped: boolean;
  disabled: boolean;
  onChoose: (source: CostSource) => void;
}

export default function CostQuestion({
  typedCents,
  receiptCents,
  keepsTyped,
  disabled,
  onChoose,
}: Props): ReactElement {
  return (
    <Group
      header="Which cost counts?"
      footer="The typed cost and the receipts differ. The tax ledger always takes the receipts."
    >
      {costOptions(typedCents, receiptCents).map(({ value, label }) => (
        <Row
          key={value}
          button
          icon={value === 'typed' ? 'pencil-outline' : 'receipt-text-outline'}
          title={label}
          checked={value === 'typed' && keepsTyped}
          disabled={disabled}
          onPress={() => onChoose(value)}
        />
      ))}
    </Group>
  );
}
