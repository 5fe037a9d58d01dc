import type { PageMatch } from '@home-equipment/data/api/search';
import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { RecordOf, RecordType } from '@home-equipment/data/records';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';

import type { Database } from '../../database/open';
import { type Access, listReadable } from '../../records/access';
import { type BlueprintOf, loadBlueprints } from '../blueprint/blueprints';
import { searchPages } from '../search/pages';

/** All that the assistant can know: one property, as one user may read it. */
export interface Home {
  today: CalendarDate;
  assets: Asset[];
  list<Type extends RecordType>(type: Type): Promise<RecordOf<Type>[]>;
  partnerNameOf(asset: Asset): Promise<string | undefined>;
  blueprintOf(asset: Asset): Promise<BlueprintPart[]>;
  search(query: string, assetId?: string): Promise<PageMatch[]>;
}

export async function openHome(
  db: Database,
  access: Access,
  propertyId: string,
  today: CalendarDate,
): Promise<Home> {
  // A question reads each kind of record once, however many topics ask for it.
  const lists = new Map<RecordType, Promise<unknown[]>>();
  function list<Type extends RecordType>(
    type: Type,
  ): Promise<RecordOf<Type>[]> {
    const filter = type === 'partner' ? {} : { propertyId };
    if (!lists.has(type))
      lists.set(type, listReadable(db, access, type, filter));
    return lists.get(type) as Promise<RecordOf<Type>[]>;
  }
  const assets = await list('asset');
  let blueprints: Promise<BlueprintOf> | undefined;
  return {
    today,
    assets,
    list,
    partnerNameOf: async ({ partnerId }) =>
      (await list('partner')).find(({ id }) => id === partnerId)?.name,
    async blueprintOf(asset) {
      blueprints ??= list('part').then(parts =>
        loadBlueprints(db, assets, parts),
      );
      return (await blueprints)(asset);
    },
    search: (query, assetId) =>
      searchPages(db, access, { query, propertyId, assetId, limit: 3 }),
  };
}
