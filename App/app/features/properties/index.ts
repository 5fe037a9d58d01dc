import type { FeatureScreen } from '@app/utils/screens';

import EditPropertyScreen from './screens/EditPropertyScreen';
import PropertiesScreen from './screens/PropertiesScreen';
import PropertyScreen from './screens/PropertyScreen';
import SwitchPropertyScreen from './screens/SwitchPropertyScreen';

export { default as FirstProperty } from './components/FirstProperty';
export { default as PropertyBanners } from './components/PropertyBanners';

export const screens: FeatureScreen[] = [
  { name: 'Property', component: PropertyScreen },
  { name: 'Properties', component: PropertiesScreen },
  { name: 'SwitchProperty', component: SwitchPropertyScreen },
  { name: 'EditProperty', component: EditPropertyScreen, isModal: true },
];
