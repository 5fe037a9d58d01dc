import type { ReactElement } from 'react';

import type { Purchase } from '@home-equipment/data/rules/buying';

import Button from '@app/components/Button';

import useBuy from '../hooks/useBuy';

export default function BuyButton({
  purchase,
}: {
  purchase: Purchase;
}): ReactElement {
  const buy = useBuy();
  return (
    <Button
      small
      variant="secondary"
      label="Buy"
      accessibilityLabel={`Buy ${purchase.description}`}
      onPress={() => buy('retailer', purchase)}
    />
  );
}
