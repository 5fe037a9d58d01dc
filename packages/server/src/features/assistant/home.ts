import type { PageMatch } from '@home-equipment/data/api/search';
import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { RecordOf, RecordType } from '@home-equipment/data/records';
import type { ListedFit } from '@home-equipment/data/rules/blueprint';

import type { Database } from '../../database/open';
import { type Access, listReadable } from '../../records/access';
import { findLoadedFits } from '../blueprint/loaded-fits';
import { searchPages } from '../search/pages';

/** All that the assistant can know: one property, as one user may read it. */
export interface Home {
  today: CalendarDate;
  assets: Asset[];
  list<Type extends RecordType>(type: Type): Promise<RecordOf<Type>[]>;
  partnerNameOf(asset: Asset): Promise<string | undefined>;
  /** What the catalogue that the operator loaded lists for it. */
  loadedFitsOf(asset: Asset): Promise<ListedFit[]>;
  search(query: string, assetId?: string): Promise<PageMatch[]>;
}

export async function openHome(
  db: Database,
  access: Access,
  propertyId: string,
  today: CalendarDate,
): Promise<Home> {
  const list: Home['list'] = type =>
    listReadable(db, access, type, { propertyId });
  let partners: Promise<RecordOf<'partner'>[]> | undefined;
  return {
    today,
    assets: await list('asset'),
    list,
    async partnerNameOf({ partnerId }) {
      partners ??= listReadable(db, access, 'partner', {});
      return (await partners).find(({ id }) => id === partnerId)?.name;
    },
    loadedFitsOf: asset => findLoadedFits(db, asset),
    search: (query, assetId) =>
      searchPages(db, access, { query, propertyId, assetId, limit: 3 }),
  };
}
