import type { ReactElement } from 'react';

import { isIdentified } from '@home-equipment/data/rules/blueprint';
import {
  type Purchase,
  searchWords,
  SHOPS,
} from '@home-equipment/data/rules/buying';

import Row from '@app/components/Row';
import { usePropertyAccess } from '@app/data';

import useBuy from '../hooks/useBuy';

/** Rows for a Group: the retailer, and on Fleet the supply house. */
export default function BuyRow({
  propertyId,
  ...purchase
}: Purchase & { propertyId: string }): ReactElement | null {
  const buy = useBuy();
  const hasSupplyHouse = usePropertyAccess(propertyId)?.has('supplyHouse');
  if (!isIdentified(purchase)) return null;
  return (
    <>
      <Row
        button
        icon="cart-outline"
        title={`Buy at ${SHOPS.retailer.name}`}
        subtitle={searchWords(purchase)}
        onPress={() => buy('retailer', purchase)}
      />
      {hasSupplyHouse && (
        <Row
          button
          icon="warehouse"
          title={`Order from ${SHOPS.supplyHouse.name}`}
          subtitle={searchWords(purchase)}
          onPress={() => buy('supplyHouse', purchase)}
        />
      )}
    </>
  );
}
