import type { Asset } from '@home-equipment/data/entities/asset';

import { findBrand } from './brands';
import {
  APPLIANCE_SUPPORT_PAGES,
  OTHER_LINES_PAGES,
} from './facts/support-pages';

/** The maker's own site for a unit's manual, where one is known. */
export function supportPageOf({
  brand,
  module,
}: Pick<Asset, 'brand' | 'module'>): string | null {
  const { name = '', domains: [domain] = [] } = findBrand(brand) ?? {};
  const listed = (
    module === 'appliances' ? APPLIANCE_SUPPORT_PAGES : OTHER_LINES_PAGES
  )[name];
  if (listed !== undefined) return listed;
  return domain ? `https://www.${domain}/` : null;
}
