import type { Screens } from '@app/routes';

import EditPropertyScreen from './screens/EditPropertyScreen';
import PropertiesScreen from './screens/PropertiesScreen';
import PropertyScreen from './screens/PropertyScreen';
import SwitchPropertyScreen from './screens/SwitchPropertyScreen';

export { default as FirstProperty } from './components/FirstProperty';
export { default as PropertyBanners } from './components/PropertyBanners';

export const screens = {
  Property: PropertyScreen,
  Properties: PropertiesScreen,
  SwitchProperty: SwitchPropertyScreen,
  EditProperty: EditPropertyScreen,
} satisfies Partial<Screens>;
