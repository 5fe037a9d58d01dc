import './routes';

import type { FeatureScreen } from '@app/utils/screens';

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
export { codeOf } from './wording';
export { markReplaced } from './writes';

export const screens: FeatureScreen[] = [
  { name: 'Part', component: PartScreen },
  { name: 'EditPart', component: EditPartScreen, isModal: true },
  { name: 'ManualParts', component: ManualPartsScreen },
  { name: 'Shop', component: ShopScreen },
  { name: 'ShoppingList', component: ShoppingListScreen },
];
