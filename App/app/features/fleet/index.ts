import type { FeatureScreen } from '@app/utils/screens';

import BatchGridScreen from './screens/BatchGridScreen';
import BatchScreen from './screens/BatchScreen';
import DossierScreen from './screens/DossierScreen';
import ImportScreen from './screens/ImportScreen';
import LedgerScreen from './screens/LedgerScreen';

export { default as FleetTools } from './components/FleetTools';

export const screens: FeatureScreen[] = [
  { name: 'BatchAdd', component: BatchScreen },
  { name: 'ImportCsv', component: ImportScreen, isModal: true },
  { name: 'BatchGrid', component: BatchGridScreen, isModal: true },
  { name: 'TaxLedger', component: LedgerScreen },
  { name: 'Dossier', component: DossierScreen },
];
