import type { Screens } from '@app/routes';

import EditPartScreen from './screens/EditPartScreen';
import ManualPartsScreen from './screens/ManualPartsScreen';
import PartScreen from './screens/PartScreen';
import ShoppingListScreen from './screens/ShoppingListScreen';
import ShopScreen from './screens/ShopScreen';

export { default as BlueprintTab } from './components/BlueprintTab';
export { default as BuyRow } from './components/BuyRow';
export {
  type Blueprint,
  readBlueprint,
  default as useBlueprint,
} from './hooks/useBlueprint';
export {
  type FoundPart,
  readShownParts,
  searchShownParts,
  type ShownParts,
} from './queries';
export { codeOf } from './wording';
export { storePart } from './writes';

export const screens = {
  Part: PartScreen,
  EditPart: EditPartScreen,
  ManualParts: ManualPartsScreen,
  Shop: ShopScreen,
  ShoppingList: ShoppingListScreen,
} satisfies Partial<Screens>;
