import type { Screens } from '@app/routes';

import BatchGridScreen from './screens/BatchGridScreen';
import BatchScreen from './screens/BatchScreen';
import DossierScreen from './screens/DossierScreen';
import ImportScreen from './screens/ImportScreen';
import LedgerScreen from './screens/LedgerScreen';

export { default as FleetTools } from './components/FleetTools';

export const screens = {
  BatchAdd: BatchScreen,
  ImportCsv: ImportScreen,
  BatchGrid: BatchGridScreen,
  TaxLedger: LedgerScreen,
  Dossier: DossierScreen,
} satisfies Partial<Screens>;
