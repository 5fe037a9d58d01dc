import { screens as assets } from '@app/features/assets';
import { screens as assistant } from '@app/features/assistant';
import { screens as blueprint } from '@app/features/blueprint';
import { screens as documents } from '@app/features/documents';
import { screens as fleet } from '@app/features/fleet';
import { screens as home } from '@app/features/home';
import { screens as lifecycle } from '@app/features/lifecycle';
import { screens as ownership } from '@app/features/ownership';
import { screens as partners } from '@app/features/partners';
import { screens as plans } from '@app/features/plans';
import { screens as properties } from '@app/features/properties';
import { screens as receipts } from '@app/features/receipts';
import { screens as reports } from '@app/features/reports';
import { screens as requests } from '@app/features/requests';
import { screens as scanner } from '@app/features/scanner';
import { screens as search } from '@app/features/search';
import { screens as serviceLog } from '@app/features/service-log';
import { screens as settings } from '@app/features/settings';
import { screens as sharing } from '@app/features/sharing';
import type { Screens } from '@app/routes';

export const SCREENS: Screens = {
  ...assets,
  ...assistant,
  ...blueprint,
  ...documents,
  ...fleet,
  ...home,
  ...lifecycle,
  ...ownership,
  ...partners,
  ...plans,
  ...properties,
  ...receipts,
  ...reports,
  ...requests,
  ...scanner,
  ...search,
  ...serviceLog,
  ...settings,
  ...sharing,
};
