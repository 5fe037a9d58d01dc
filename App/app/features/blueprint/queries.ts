// A blueprint is computed from the catalogue, so no stored text holds its parts. Units of one kind share them.
import type { Asset } from '@home-equipment/data/entities/asset';
import type { PartFields } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
import {
  type BlueprintPart,
  type ListedFit,
  numbersOf,
  slotPartId,
} from '@home-equipment/data/rules/blueprint';
import {
  brandKey,
  findFits,
  modelKey,
} from '@home-equipment/equipment-catalog';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import {
  conditionOf,
  IN_LIST,
  listRecords,
  searchTextOf,
  selectJson,
} from '@app/data';
import type { Sql, SqlValue } from '@app/db/connection';

export type FoundPart = PartFields & { id: string };

interface Place {
  propertyId?: string;
  assetId?: string;
}

type Model = Pick<Asset, 'brand' | 'model'>;

/** Units with the same brand, model and type. */
interface Kind extends Model, Pick<Asset, 'typeKey'> {
  /** Its `modelName`, once something has needed it. */
  name?: string;
  /** The parts of a unit that has none stored, once a search has needed them. */
  slots?: Slot[];
}

interface Slot {
  part: FoundPart;
  text: string;
}

const FITS_NOTE = 'blueprint:fits:';

/** By their text in the `asset_kind` column. */
const kinds = new Map<string, Kind>();
const slotsByType = new Map<string | null, Slot[]>();

/** The same for every spelling of a model. Empty where the brand or model is unknown. */
export function modelName({ brand, model }: Model): string {
  const keys = [brandKey(brand), modelKey(model)];
  return keys.every(Boolean) ? keys.join(':') : '';
}

/** The note that holds a model's fits from the catalogue that the server's operator loaded. */
export function fitsNote(model: Model): `${string}:${string}` {
  return `${FITS_NOTE}${modelName(model)}`;
}

function kindOf(text: string): Kind {
  let kind = kinds.get(text);
  if (!kind) {
    const [brand, model, typeKey] = JSON.parse(text) as [
      string,
      string,
      string | null,
    ];
    kind = { brand, model, typeKey };
    kinds.set(text, kind);
  }
  return kind;
}

function nameOf(kind: Kind): string {
  return (kind.name ??= modelName(kind));
}

/** What follows FROM, to read one asset, a property's or all. */
function assetsIn({ propertyId, assetId }: Place): {
  assets: string;
  params: SqlValue[];
} {
  const { condition, params } = conditionOf(
    'asset',
    assetId ? { id: assetId } : { propertyId },
  );
  const index = assetId ? '' : 'INDEXED BY assets_by_kind';
  return { assets: `records ${index} WHERE ${condition}`, params };
}

function listKinds(sql: Sql, place: Place = {}): Promise<string[]> {
  const { assets, params } = assetsIn(place);
  return selectJson(
    sql,
    `SELECT json_quote(asset_kind || '') AS data FROM ${assets} GROUP BY asset_kind`,
    params,
  );
}

/** The ids of the other units of an asset's model, in any property. */
export async function listTwinIds(
  sql: Sql,
  asset: Model & { id: string },
): Promise<string[]> {
  const name = modelName(asset);
  if (!name) return [];
  const same = (await listKinds(sql)).filter(
    text => nameOf(kindOf(text)) === name,
  );
  return selectJson(
    sql,
    `SELECT json_quote(id) AS data FROM records INDEXED BY assets_by_kind
     WHERE type = 'asset' AND asset_kind ${IN_LIST} AND id != ?`,
    [JSON.stringify(same), asset.id],
  );
}

function slotOf(part: BlueprintPart): Slot {
  const record = { ...part, partNumber: numbersOf(part).join(' ') };
  return { part, text: searchTextOf({ type: 'part', record }) };
}

function computeSlots(kind: Kind, loadedFits?: ListedFit[]): Slot[] {
  const anyUnit = { ...kind, id: newId(), propertyId: newId() };
  return blueprintOf(anyUnit, [], { loadedFits }).map(slotOf);
}

function builtInSlots(kind: Kind): Slot[] {
  const { brand, model, typeKey } = kind;
  if (findFits({ brand, model, type: typeKey }).length)
    return computeSlots(kind);
  const slots = slotsByType.get(typeKey) ?? computeSlots(kind);
  slotsByType.set(typeKey, slots);
  return slots;
}

/** By `modelName`. */
export async function readLoadedFits(
  sql: Sql,
): Promise<Map<string, ListedFit[]>> {
  const notes = await selectJson<[string, ListedFit[]]>(
    sql,
    `SELECT json_array(substr(name, ?), json(value)) AS data FROM settings
     WHERE name GLOB '${FITS_NOTE}*' AND value != '[]'`,
    [FITS_NOTE.length + 1],
  );
  return new Map(notes);
}

/** The parts that assets' blueprints show with every one of `words`, newest asset first. */
export async function searchBlueprints(
  sql: Sql,
  words: string[],
  place: Place,
  limit: number,
): Promise<FoundPart[]> {
  const [loaded, present] = await Promise.all([
    readLoadedFits(sql),
    listKinds(sql, place),
  ]);
  const matched = new Map<Slot[], FoundPart[]>();
  const partsMatching = (slots: Slot[]): FoundPart[] => {
    const parts =
      matched.get(slots) ??
      slots
        .filter(({ text }) => words.every(word => text.includes(word)))
        .map(({ part }) => part);
    matched.set(slots, parts);
    return parts;
  };
  const partsByKind = new Map<string, FoundPart[]>();
  for (const text of present) {
    const kind = kindOf(text);
    const fits = loaded.size ? loaded.get(nameOf(kind)) : undefined;
    const parts = partsMatching(
      fits ? computeSlots(kind, fits) : (kind.slots ??= builtInSlots(kind)),
    );
    if (parts.length) partsByKind.set(text, parts);
  }

  const { assets, params } = assetsIn(place);
  const found: FoundPart[] = [];
  // A unit's own parts can hide those of its kind, and then more units are needed.
  for (
    let offset = 0;
    partsByKind.size && found.length < limit;
    offset += limit
  ) {
    const units = await selectJson<[string, string, string]>(
      sql,
      `SELECT json_array(id, property_id, asset_kind || '') AS data FROM (
         SELECT id, property_id, asset_kind FROM ${assets}
         AND asset_kind ${IN_LIST} ORDER BY id DESC LIMIT ? OFFSET ?)`,
      [...params, JSON.stringify([...partsByKind.keys()]), limit, offset],
    );
    const stored = await listRecords(sql, 'part', {
      where: { assetId: units.map(([id]) => id) },
    });
    for (const [id, inProperty, text] of units) {
      if (found.length >= limit) break;
      const unit = { ...kindOf(text), id, propertyId: inProperty };
      const own = stored.filter(part => part.assetId === id);
      const parts = own.length
        ? partsMatching(
            blueprintOf(unit, own, {
              loadedFits: loaded.get(nameOf(unit)),
            }).map(slotOf),
          )
        : (partsByKind.get(text) ?? []).map(part => ({
            ...part,
            id: slotPartId(id, part.slot as string),
            assetId: id,
            propertyId: inProperty,
          }));
      found.push(...parts);
    }
    if (units.length < limit) break;
  }
  return found;
}
