import type { Api } from '../http/api';
import type { Services } from '../services';

import { addAccount } from './account';
import { addAppleSignIn } from './apple-sign-in';
import { addAssistant } from './assistant';
import { addAuth } from './auth';
import { addBackup } from './backup';
import { addBilling } from './billing';
import { addBlueprint } from './blueprint';
import { addFiles } from './files';
import { addFleet } from './fleet';
import { addMoves } from './moves';
import { addOperator } from './operator';
import { addPrivacy } from './privacy';
import { addProperties } from './properties';
import { addRecalls } from './recalls';
import { addReceipts } from './receipts';
import { addRecords } from './records';
import { addReports } from './reports';
import { addRequests } from './requests';
import { addScans } from './scans';
import { addSearch } from './search';
import { addSharing } from './sharing';
import { addSync } from './sync';

/** Each adds its routes, jobs and write hooks. Hooks run in this order. */
export const FEATURES: ((
  api: Api,
  services: Services,
) => Promise<void> | void)[] = [
  addOperator,
  addAuth,
  addAccount,
  addRecords,
  addProperties,
  addSync,
  addFiles,
  addMoves,
  addScans,
  addSearch,
  addReceipts,
  addReports,
  addBlueprint,
  addRequests,
  addRecalls,
  addAssistant,
  addBilling,
  addAppleSignIn,
  addSharing,
  addPrivacy,
  addFleet,
  addBackup,
];
