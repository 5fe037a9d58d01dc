import { useNavigation } from '@react-navigation/native';

import {
  type Purchase,
  searchWords,
  type Shop,
  SHOPS,
  shopUrl,
} from '@home-equipment/data/rules/buying';

import { useSyncStatus } from '@app/data';
import useToast from '@app/hooks/useToast';
import { copyText } from '@app/modules/clipboard';
import { CAN_EMBED_PAGES, openPage } from '@app/modules/WebPage';

/** Copies what to ask for in another shop, and gives the message that says so. */
export async function copyAfterFailure(
  shop: Shop,
  purchase: Purchase,
): Promise<string> {
  const code = purchase.partNumber || purchase.size || searchWords(purchase);
  const outcome = await copyText(code).then(
    () => `${code} was copied.`,
    () => `Search for ${code}.`,
  );
  return `${SHOPS[shop].name} could not be opened. ${outcome}`;
}

/** The function says whether the shop was opened. */
export default function useBuy(): (
  shop: Shop,
  purchase: Purchase,
) => Promise<boolean> {
  const navigation = useNavigation();
  const toast = useToast();
  const { isOffline } = useSyncStatus();
  return async (shop, { description, maker, partNumber, size }) => {
    const purchase = { description, maker, partNumber, size };
    if (CAN_EMBED_PAGES) navigation.navigate('Shop', { shop, purchase });
    else if (isOffline || !(await openPage(shopUrl(shop, purchase)))) {
      toast(await copyAfterFailure(shop, purchase), { tone: 'danger' });
      return false;
    }
    return true;
  };
}
