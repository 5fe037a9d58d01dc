import './routes';

import type { FeatureScreen } from '@app/utils/screens';

import EditPartScreen from './screens/EditPartScreen';
import ManualPartsScreen from './screens/ManualPartsScreen';
import PartScreen from './screens/PartScreen';
import ShoppingListScreen from './screens/ShoppingListScreen';
import ShopScreen from './screens/ShopScreen';

export { default as BlueprintTab } from './components/BlueprintTab';
export { default as BuyRow } from './components/BuyRow';

export const screens: FeatureScreen[] = [
  { name: 'Part', component: PartScreen },
  { name: 'EditPart', component: EditPartScreen, isModal: true },
  { name: 'ManualParts', component: ManualPartsScreen },
  { name: 'Shop', component: ShopScreen },
  { name: 'ShoppingList', component: ShoppingListScreen },
];
